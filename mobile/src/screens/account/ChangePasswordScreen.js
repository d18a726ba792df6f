import { useDispatch } from 'react-redux';
import { z } from 'zod';

import FormCard from '../../components/forms/FormCard';
import FormScreen from '../../components/forms/FormScreen';
import PasswordField from '../../components/forms/PasswordField';
import { showToast } from '../../components/toasts';
import useAccountForm from '../../hooks/useAccountForm';
import { strings } from '../../i18n';
import { changePassword } from '../../store/account';
import { newPasswordSchema, passwordSchema } from '../../utils/validation';

const text = strings.account.password;
const schema = z.object({ password: passwordSchema, newPassword: newPasswordSchema });

export default function ChangePasswordScreen({ navigation }) {
  const dispatch = useDispatch();
  const form = useAccountForm({
    schema,
    defaultValues: { password: '', newPassword: '' },
    async onSubmit(passwords) {
      await dispatch(changePassword(passwords));
      showToast(text.changedToast);
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  return (
    <FormScreen title={text.title} intro={text.intro}>
      <FormCard form={form} submitLabel={text.submit}>
        <PasswordField form={form} label={text.current} nextName="newPassword" />
        <PasswordField isNew form={form} name="newPassword" label={strings.account.newPassword} />
      </FormCard>
    </FormScreen>
  );
}
