import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import BrandMark from '../../components/BrandMark';
import Button from '../../components/Button';
import IconTile from '../../components/IconTile';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import Typography from '../../components/Typography';
import useIsNarrow from '../../hooks/useIsNarrow';
import { strings } from '../../i18n';
import { selectIsReturningUser, selectSignOutReason } from '../../store/session';
import { spacing } from '../../theme';
import WelcomeGlow from './WelcomeGlow';
import WelcomeHero from './WelcomeHero';

const text = strings.auth;
const PROMISES = [
  { icon: 'lock-closed', label: text.promises.private },
  { icon: 'flash', label: text.promises.oneLine },
  { icon: 'ear', label: text.promises.noAdvice },
];

function FirstLaunch({ navigation }) {
  const isNarrow = useIsNarrow();
  return (
    <>
      <WelcomeHero />
      <Row gap="md">
        <BrandMark />
        <Typography role="heading" variant="display" maxFontSizeMultiplier={1.2}>
          {strings.common.appName}
        </Typography>
      </Row>
      <Typography variant="lead" color="secondary">
        {text.tagline}
      </Typography>
      <Row isWrapping style={styles.promises}>
        {PROMISES.map(({ icon, label }) => (
          <Row key={icon} gap="xs" style={isNarrow && styles.stackedPromise}>
            <IconTile icon={icon} />
            <Typography variant="captionStrong" color="caption" style={styles.promiseLabel}>
              {label}
            </Typography>
          </Row>
        ))}
      </Row>
      <Button label={text.createDiary} onPress={() => navigation.navigate('SignUp')} />
      <Button
        variant="link"
        label={text.haveAccount}
        onPress={() => navigation.navigate('SignIn')}
      />
    </>
  );
}

/** Someone else may be holding the phone, so this says nothing about what the app is for. */
function ReturningLaunch({ navigation }) {
  const signOutReason = useSelector(selectSignOutReason);
  return (
    <>
      <View style={styles.brand}>
        <BrandMark size={88} />
        <Typography role="heading" variant="display" maxFontSizeMultiplier={1.2}>
          {strings.common.appName}
        </Typography>
      </View>
      {signOutReason && <Notice message={text.signOutReasons[signOutReason]} />}
      <Button label={text.signIn} onPress={() => navigation.navigate('SignIn')} />
      <Button
        variant="link"
        label={text.createAccount}
        onPress={() => navigation.navigate('SignUp')}
      />
    </>
  );
}

export default function WelcomeScreen({ navigation }) {
  const Launch = useSelector(selectIsReturningUser) ? ReturningLaunch : FirstLaunch;
  return (
    <Screen>
      <WelcomeGlow />
      <ScreenBody contentStyle={styles.content}>
        <Launch navigation={navigation} />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'flex-end', paddingHorizontal: spacing.xl },
  promises: { justifyContent: 'space-between', marginVertical: spacing.md },
  stackedPromise: { flexDirection: 'column', flexGrow: 1 },
  promiseLabel: { marginLeft: 2 },
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
});
