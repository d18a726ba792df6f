import { showToast } from '../../components/toasts';
import { strings } from '../../i18n';
import EmailConfirmation from './EmailConfirmation';

const text = strings.account.email;

export default function ChangeEmailScreen({ navigation }) {
  function handleConfirmed() {
    showToast(text.changedToast);
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <EmailConfirmation
      title={text.title}
      intro={text.intro}
      label={text.label}
      onConfirmed={handleConfirmed}
    />
  );
}
