import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { z } from 'zod';

import Button from '../../components/Button';
import useSubmitForm from '../../hooks/useSubmitForm';
import { strings } from '../../i18n';
import { signIn, signUp } from '../../store/session';
import { emailSchema, newPasswordSchema, passwordSchema } from '../../utils/validation';
import CredentialsForm from './CredentialsForm';

const schema = z.object({ email: emailSchema, password: passwordSchema });

export default function SignInScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const form = useSubmitForm({
    schema,
    defaultValues: { email: route.params?.email ?? '', password: '' },
    onSubmit: (credentials) => dispatch(signIn(credentials)),
  });

  const startNewDiary = () =>
    form.submitWith(async (credentials) => {
      const { error } = newPasswordSchema.safeParse(credentials.password);
      if (error) form.setError('password', { message: error.issues[0].message });
      else await dispatch(signUp(credentials));
    });

  return (
    <CredentialsForm form={form} title={strings.auth.signInTitle} submitLabel={strings.auth.signIn}>
      <View>
        <Button
          variant="link"
          label={strings.auth.forgotPassword}
          onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
        />
        {form.submitError?.code === 'invalid_credentials' && (
          <Button variant="quietLink" label={strings.auth.startNewDiary} onPress={startNewDiary} />
        )}
      </View>
    </CredentialsForm>
  );
}
