import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Button from '../../components/Button';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Typography from '../../components/Typography';
import { strings } from '../../i18n';
import { selectDiaryReflections } from '../../store/reflections';
import { spacing } from '../../theme';

/** The start of a new reflection: what the companion does, `children`, and openers that send with a tap. */
export default function Introduction({ relationship, openers, onSend, children }) {
  const { id: relationshipId, name } = relationship;
  const navigation = useNavigation();
  const reflections = useSelector((state) => selectDiaryReflections(state, relationshipId));

  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View style={styles.heading}>
        <Typography role="heading" variant="heading" isCentered>
          {strings.reflection.introTitle}
        </Typography>
        <Typography color="caption" isCentered>
          {strings.reflection.introMessage(name)}
        </Typography>
      </View>
      {children}
      {openers.length > 0 && (
        <RowGroup>
          {openers.map((opener) => (
            <ListRow
              key={opener}
              title={opener}
              trailing={<Icon name="arrow-up-circle-outline" size={22} color="accent" />}
              onPress={() => onSend(opener)}
            />
          ))}
        </RowGroup>
      )}
      {reflections.length > 0 && (
        <Button
          variant="link"
          icon="time-outline"
          label={strings.reflection.pastTitle}
          onPress={() => navigation.navigate('PastReflections', { relationshipId })}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.gutter },
  heading: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
