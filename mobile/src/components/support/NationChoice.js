import { StyleSheet, View } from 'react-native';

import { strings } from '../../i18n';
import { spacing } from '../../theme';
import ChoicePills from '../ChoicePills';
import Typography from '../Typography';
import { CHOOSABLE_REGIONS, UNRESOLVED_REGION } from './supportResources';

const OPTIONS = CHOOSABLE_REGIONS.filter((region) => region.startsWith(UNRESOLVED_REGION)).map(
  (value) => ({ value, label: strings.support.regions[value] }),
);

export default function NationChoice({ onChange }) {
  return (
    <View style={styles.choice}>
      <Typography color="secondary">{strings.support.nationQuestion}</Typography>
      <ChoicePills label={strings.support.regionTitle} options={OPTIONS} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { gap: spacing.sm, padding: spacing.lg },
});
