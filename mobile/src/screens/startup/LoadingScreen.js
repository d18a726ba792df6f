import { StyleSheet, View } from 'react-native';

import BrandMark from '../../components/BrandMark';
import Screen from '../../components/Screen';
import { strings } from '../../i18n';

/** Continues the splash screen while the vault opens. */
export default function LoadingScreen() {
  return (
    <Screen>
      <View accessible role="progressbar" aria-label={strings.auth.opening} style={styles.center}>
        <BrandMark size={88} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  center: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
