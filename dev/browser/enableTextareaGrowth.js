/** A multiline TextInput grows from minHeight to maxHeight on a phone. A textarea needs this rule. */
export default function enableTextareaGrowth() {
  const textContent = 'textarea { field-sizing: content; }';
  document.head.append(Object.assign(document.createElement('style'), { textContent }));
}
