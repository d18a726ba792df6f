import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { z } from 'zod';

import CodeActions from '../../components/forms/CodeActions';
import CodeField, { codeSchema } from '../../components/forms/CodeField';
import EmailField from '../../components/forms/EmailField';
import FormCard from '../../components/forms/FormCard';
import FormScreen from '../../components/forms/FormScreen';
import PasswordField from '../../components/forms/PasswordField';
import Typography from '../../components/Typography';
import useAccountForm from '../../hooks/useAccountForm';
import { strings } from '../../i18n';
import { requestResetCode, resetPassword } from '../../store/account';
import { signIn } from '../../store/session';
import { emailSchema, newPasswordSchema } from '../../utils/validation';

const text = strings.account.reset;
const addressSchema = z.object({ email: emailSchema });
const resetSchema = z.object({ code: codeSchema, password: newPasswordSchema });

function NewPasswordForm({ email, onChangeAddress }) {
  const dispatch = useDispatch();
  const [savedPassword, setSavedPassword] = useState(null);
  const form = useAccountForm({
    schema: resetSchema,
    defaultValues: { code: '', password: '' },
    async onSubmit({ code, password }) {
      // The code works once, so a retry after a failed sign-in must not send it again.
      if (password !== savedPassword) await dispatch(resetPassword({ email, code, password }));
      setSavedPassword(password);
      await dispatch(signIn({ email, password }));
    },
  });

  return (
    <>
      <FormCard form={form} submitLabel={text.submit}>
        <CodeField form={form} nextName="password" />
        <PasswordField isNew form={form} label={strings.account.newPassword} />
      </FormCard>
      <Typography variant="caption" color="caption" isCentered>
        {text.devicesNote}
      </Typography>
      <CodeActions
        createRequest={() => requestResetCode(email)}
        onChangeAddress={onChangeAddress}
      />
    </>
  );
}

export default function ResetPasswordScreen({ route }) {
  const dispatch = useDispatch();
  const [recipient, setRecipient] = useState(null);
  const form = useAccountForm({
    schema: addressSchema,
    defaultValues: { email: route.params?.email ?? '' },
    async onSubmit({ email }) {
      await dispatch(requestResetCode(email));
      setRecipient(email);
    },
  });

  return (
    <FormScreen title={text.title} intro={recipient ? text.sent(recipient) : text.intro}>
      {recipient ? (
        <NewPasswordForm email={recipient} onChangeAddress={() => setRecipient(null)} />
      ) : (
        <FormCard form={form} submitLabel={strings.account.code.send}>
          <EmailField form={form} />
        </FormCard>
      )}
    </FormScreen>
  );
}
