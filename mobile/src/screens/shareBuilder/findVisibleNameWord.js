const WORD = /\p{L}+/gu;
const MIN_WORD_LENGTH = 3;

/** In "Tom from work" only "Tom" names the person. A name in lower case is its first word. */
function listNameWords(name) {
  const words = (name.match(WORD) ?? []).filter((word) => word.length >= MIN_WORD_LENGTH);
  const capitalizedWords = words.filter((word) => word !== word.toLowerCase());
  const nameWords = capitalizedWords.length > 0 ? capitalizedWords : words.slice(0, 1);
  return nameWords.map((word) => word.toLowerCase());
}

/**
 * Returns a word of a hidden `name` that `snapshot` still holds, or undefined. The server leaves a
 * common word in lower case, so "mark shouted" keeps the name Mark.
 */
export default function findVisibleNameWord(snapshot, name) {
  if (snapshot.name) return undefined;
  const texts = [snapshot.question ?? '', ...snapshot.entries.map(({ text }) => text)];
  // A contraction stays whole, so that "don't" does not count as the name Don.
  const visibleWords = new Set(texts.join(' ').match(/\p{L}+(?:['’]t\b)?/gu));
  return listNameWords(name).find((word) => visibleWords.has(word));
}
