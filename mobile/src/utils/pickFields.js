/** Returns the fields of `source` that `names` lists and that are defined. */
export default function pickFields(source, names) {
  const definedNames = names.filter((name) => source[name] !== undefined);
  return Object.fromEntries(definedNames.map((name) => [name, source[name]]));
}
