import { useDispatch } from 'react-redux';
import { z } from 'zod';

import Button from '../../components/Button';
import Card from '../../components/Card';
import ErrorNotice from '../../components/ErrorNotice';
import FormField from '../../components/forms/FormField';
import useSubmitForm from '../../hooks/useSubmitForm';
import { strings } from '../../i18n';
import { verifyPassword } from '../../store/lock';
import { passwordSchema } from '../../utils/validation';

const text = strings.lock;
const schema = z.object({ password: passwordSchema });

/** Autofill is off, because the phone's passcode opens its saved passwords. */
export default function PasswordCheck({ onPassed }) {
  const dispatch = useDispatch();
  const { control, submit, submitError, isSubmitting } = useSubmitForm({
    schema,
    defaultValues: { password: '' },
    onSubmit: ({ password }) => dispatch(verifyPassword(password)).then(onPassed),
  });
  return (
    <Card>
      <FormField
        isSecret
        autoFocus
        control={control}
        name="password"
        label={text.password}
        hint={text.passwordHint}
        autoComplete="off"
        importantForAutofill="no"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <ErrorNotice error={submitError} />
      <Button label={text.unlock} isBusy={isSubmitting} onPress={submit} />
    </Card>
  );
}
