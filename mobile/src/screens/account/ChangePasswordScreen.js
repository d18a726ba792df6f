import { useDispatch } from 'react-redux';
import { z } from 'zod';

import { showToast } from '../../components/ToastHost';
import { strings } from '../../i18n';
import { changePassword } from '../../store/account';
import { newPasswordSchema, passwordSchema } from '../../utils/validation';
import FormCard from '../auth/FormCard';
import FormScreen from '../auth/FormScreen';
import PasswordField from '../auth/PasswordField';
import useAccountForm from '../auth/useAccountForm';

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
