import { useEffect, useState } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import BrandMark from '../../components/BrandMark';
import Button from '../../components/Button';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import Typography from '../../components/Typography';
import { useServices } from '../../context/ServicesContext';
import { strings } from '../../i18n';
import { cancelChallenge, passChallenge, selectHasPin } from '../../store/lock';
import { spacing } from '../../theme';
import DeviceCheck from './DeviceCheck';
import NewPinForm from './NewPinForm';
import PasswordCheck from './PasswordCheck';
import PinCheck from './PinCheck';

const text = strings.lock;

/** Covers the app until `challenge` is passed. It shows the app's name and icon, and no more. */
export default function LockScreen({ challenge }) {
  const { id, isCancelable, shouldPrompt } = challenge;
  const dispatch = useDispatch();
  const { crashReports, fileSharing } = useServices();
  const hasPin = useSelector(selectHasPin);
  const firstStep = hasPin ? 'pin' : 'device';
  const [step, setStep] = useState(firstStep);
  const unlockApp = () => dispatch(passChallenge(id));

  useEffect(() => {
    Keyboard.dismiss();
    // An open iOS share sheet stays above the lock screen, and must have no export left to send.
    fileSharing.removeFiles().catch(crashReports.reportError);
  }, [crashReports, fileSharing]);

  // The latest listener runs first, so the screens and sheets underneath never see the press.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (step === 'password') setStep(firstStep);
      else if (isCancelable) dispatch(cancelChallenge());
      else BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, [dispatch, firstStep, isCancelable, step]);

  const hasKeypad = step === 'pin' || step === 'newPin';
  const link = {
    device: { label: text.usePassword, onPress: () => setStep('password') },
    pin: { label: text.forgotPin, onPress: () => setStep('password') },
    password: { label: strings.common.back, onPress: () => setStep(firstStep) },
    newPin: { label: text.keepPin, onPress: unlockApp },
  }[step];

  return (
    <Screen>
      <ScreenBody contentStyle={styles.body}>
        <View style={[styles.brand, step === 'device' && styles.filling]}>
          <BrandMark size={hasKeypad ? 56 : 88} />
          {!hasKeypad && (
            <Typography role="heading" variant="title" isCentered>
              {isCancelable ? text.confirmTitle : strings.common.appName}
            </Typography>
          )}
        </View>
        {step === 'device' && <DeviceCheck shouldPrompt={shouldPrompt} onPassed={unlockApp} />}
        {step === 'pin' && (
          <PinCheck title={isCancelable ? text.confirmTitle : text.enterPin} onPassed={unlockApp} />
        )}
        {step === 'password' && (
          <PasswordCheck onPassed={hasPin ? () => setStep('newPin') : unlockApp} />
        )}
        {step === 'newPin' && <NewPinForm title={text.chooseNewPin} onSaved={unlockApp} />}
        <Row isWrapping gap="lg" style={styles.links}>
          <Button variant="link" {...link} />
          {isCancelable && (
            <Button
              variant="link"
              label={strings.common.cancel}
              onPress={() => dispatch(cancelChallenge())}
            />
          )}
        </Row>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { justifyContent: 'center', paddingTop: spacing.lg },
  brand: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    marginBottom: spacing.sm,
  },
  filling: { flexGrow: 1 },
  links: { justifyContent: 'center' },
});
