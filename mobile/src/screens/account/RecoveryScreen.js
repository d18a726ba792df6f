import { useSelector } from 'react-redux';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import FormScreen from '../../components/forms/FormScreen';
import { strings } from '../../i18n';
import { selectUser } from '../../store/session';
import EmailConfirmation from './EmailConfirmation';

const text = strings.account.recovery;

export default function RecoveryScreen({ navigation }) {
  const { email, isEmailConfirmed } = useSelector(selectUser);

  if (!isEmailConfirmed) {
    return (
      <EmailConfirmation
        title={text.title}
        intro={text.intro}
        label={text.label}
        initialEmail={email}
      />
    );
  }
  return (
    <FormScreen title={text.title}>
      <EmptyState
        icon="shield-checkmark"
        title={text.activeTitle}
        message={text.activeMessage(email)}
        actionLabel={strings.common.done}
        onAction={navigation.goBack}
      >
        <Button
          variant="link"
          label={strings.account.code.changeAddress}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
      </EmptyState>
    </FormScreen>
  );
}
