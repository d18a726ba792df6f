import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { z } from 'zod';

import CodeActions from '../../components/forms/CodeActions';
import CodeField, { codeSchema } from '../../components/forms/CodeField';
import EmailField from '../../components/forms/EmailField';
import FormCard from '../../components/forms/FormCard';
import FormScreen from '../../components/forms/FormScreen';
import PasswordField from '../../components/forms/PasswordField';
import Notice from '../../components/Notice';
import useAccountForm from '../../hooks/useAccountForm';
import { strings } from '../../i18n';
import { confirmEmail, requestEmailCode } from '../../store/account';
import { emailSchema, passwordSchema } from '../../utils/validation';

const text = strings.account;
const requestSchema = z.object({ email: emailSchema, password: passwordSchema });
const confirmationSchema = z.object({ code: codeSchema });

function CodeForm({ onConfirmed }) {
  const dispatch = useDispatch();
  const form = useAccountForm({
    schema: confirmationSchema,
    defaultValues: { code: '' },
    async onSubmit({ code }) {
      await dispatch(confirmEmail(code));
      onConfirmed?.();
    },
  });
  return (
    <FormCard form={form} submitLabel={text.code.confirm}>
      <CodeField form={form} />
    </FormCard>
  );
}

/** The screen that recovery and a change of address share: mail a code to an inbox, then enter it. */
export default function EmailConfirmation({ title, intro, label, initialEmail = '', onConfirmed }) {
  const dispatch = useDispatch();
  const [sentRequest, setSentRequest] = useState(null);
  const form = useAccountForm({
    schema: requestSchema,
    defaultValues: { email: initialEmail, password: '' },
    async onSubmit(request) {
      await dispatch(requestEmailCode(request));
      // Going back to the form must not let someone else reveal the password.
      form.resetField('password');
      setSentRequest(request);
    },
  });

  if (sentRequest) {
    return (
      <FormScreen title={title} intro={text.code.sent(sentRequest.email)}>
        <CodeForm onConfirmed={onConfirmed} />
        <CodeActions
          createRequest={() => requestEmailCode(sentRequest)}
          onChangeAddress={() => setSentRequest(null)}
        />
      </FormScreen>
    );
  }
  return (
    <FormScreen title={title} intro={intro}>
      <Notice icon="shield-checkmark" message={text.email.inboxWarning} />
      <FormCard form={form} submitLabel={text.code.send}>
        <EmailField form={form} label={label} nextName="password" />
        <PasswordField form={form} label={text.yourPassword} />
      </FormCard>
    </FormScreen>
  );
}
