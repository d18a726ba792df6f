/** Makes a field's return key focus the field `nextName`, or submit `form` when there is none. */
export default function getReturnKeyProps(form, nextName) {
  if (!nextName) return { enterKeyHint: 'done', onSubmitEditing: form.submit };
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  };
}
