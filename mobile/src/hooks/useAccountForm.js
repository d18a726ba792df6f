import { describeError } from '../i18n';
import useSubmitForm from './useSubmitForm';

const FIELD_NAMES_BY_CODE = {
  wrong_password: 'password',
  invalid_code: 'code',
  email_taken: 'email',
};

/** `useSubmitForm`, with a server refusal that concerns one field shown beside that field. */
export default function useAccountForm({ schema, defaultValues, onSubmit }) {
  const form = useSubmitForm({ schema, defaultValues, onSubmit: submitValues });

  async function submitValues(values) {
    try {
      await onSubmit(values);
    } catch (error) {
      const fieldName = FIELD_NAMES_BY_CODE[error.code];
      if (!Object.hasOwn(defaultValues, fieldName)) throw error;
      form.setError(fieldName, { message: describeError(error) });
    }
  }

  return form;
}
