import { StyleSheet } from 'react-native';

import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import ScreenHeader from '../../components/ScreenHeader';
import { showToast } from '../../components/toasts';
import { strings } from '../../i18n';
import NewPinForm from './NewPinForm';

export default function PinSetupScreen({ navigation }) {
  function finishSetup() {
    showToast(strings.lock.pinSetToast);
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader title={strings.settings.pin.title} subtitle={strings.settings.pin.subtitle} />
      <ScreenBody contentStyle={styles.body}>
        <NewPinForm title={strings.lock.choosePin} onSaved={finishSetup} />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { justifyContent: 'center' },
});
