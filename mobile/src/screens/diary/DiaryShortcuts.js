import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import Pill from '../../components/Pill';
import Row from '../../components/Row';
import { strings } from '../../i18n';
import { spacing } from '../../theme';

const SHORTCUTS = [
  { routeName: 'Reflection', icon: 'sparkles', label: strings.diary.reflect, isSelected: true },
  { routeName: 'DiaryPatterns', icon: 'stats-chart', label: strings.diary.patterns },
  { routeName: 'ShareBuilder', icon: 'paper-plane', label: strings.diary.share },
];

export default function DiaryShortcuts({ relationshipId }) {
  const navigation = useNavigation();
  return (
    <Row isWrapping>
      {SHORTCUTS.map(({ routeName, ...pillProps }) => (
        <Pill
          key={routeName}
          onPress={() => navigation.navigate(routeName, { relationshipId })}
          style={styles.shortcut}
          {...pillProps}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  shortcut: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
