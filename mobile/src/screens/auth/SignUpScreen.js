import { useDispatch } from 'react-redux';
import { z } from 'zod';

import Button from '../../components/Button';
import useSubmitForm from '../../hooks/useSubmitForm';
import { strings } from '../../i18n';
import { signUp } from '../../store/session';
import { emailSchema, newPasswordSchema } from '../../utils/validation';
import CredentialsForm from './CredentialsForm';

const schema = z.object({ email: emailSchema, password: newPasswordSchema });

export default function SignUpScreen({ navigation }) {
  const dispatch = useDispatch();
  const form = useSubmitForm({
    schema,
    defaultValues: { email: '', password: '' },
    onSubmit: (credentials) => dispatch(signUp(credentials)),
  });

  return (
    <CredentialsForm
      isNewPassword
      form={form}
      title={strings.auth.signUpTitle}
      intro={strings.auth.signUpIntro}
      submitLabel={strings.auth.signUp}
    >
      {form.submitError?.code === 'email_taken' && (
        <Button
          variant="secondary"
          label={strings.auth.signInInstead}
          onPress={() => navigation.replace('SignIn', { email: form.getValues('email') })}
        />
      )}
    </CredentialsForm>
  );
}
