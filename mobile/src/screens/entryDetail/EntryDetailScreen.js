import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import Card from '../../components/Card';
import FeelingFace from '../../components/entries/FeelingFace';
import IconButton from '../../components/IconButton';
import MissingRecordScreen from '../../components/MissingRecordScreen';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import ScreenHeader from '../../components/ScreenHeader';
import EntrySupportCard from '../../components/support/EntrySupportCard';
import Typography from '../../components/Typography';
import { strings } from '../../i18n';
import { selectEntryById } from '../../store/entries';
import { selectRelationshipById } from '../../store/relationships';
import { formatDayHeading, formatTime } from '../../utils/formatDate';
import { getLocalDate } from '../../utils/localDate';
import EntryReflections from '../reflection/EntryReflections';
import ConflictChoice from './ConflictChoice';
import EntryActions from './EntryActions';
import LabelRows from './LabelRows';

export default function EntryDetailScreen({ navigation, route }) {
  const { entryId } = route.params;
  const entry = useSelector((state) => selectEntryById(state, entryId));
  const relationship = useSelector((state) => selectRelationshipById(state, entry?.relationshipId));

  if (!entry) {
    return (
      <MissingRecordScreen
        title={strings.entries.missingTitle}
        message={strings.entries.missingMessage}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={relationship?.name ?? strings.entries.detailTitle}
        subtitle={`${formatDayHeading(getLocalDate(entry.occurredAt))} · ${formatTime(entry.occurredAt)}`}
      >
        <IconButton
          icon="create-outline"
          label={strings.entries.edit}
          onPress={() => navigation.navigate('EntryEdit', { entryId })}
        />
      </ScreenHeader>
      <ScreenBody>
        {entry.rejection && <Notice variant="offline" message={strings.entries.rejectedNotice} />}
        {entry.conflictTexts?.length > 0 ? (
          <ConflictChoice entry={entry} />
        ) : (
          <Card>
            <Typography selectable variant="lead">
              {entry.text}
            </Typography>
            {entry.feeling && (
              <Row>
                <FeelingFace feeling={entry.feeling} />
                <Typography variant="captionStrong" color="caption" style={styles.feeling}>
                  {strings.entries.felt(strings.labels.feeling[entry.feeling])}
                </Typography>
              </Row>
            )}
          </Card>
        )}
        <EntrySupportCard entry={entry} />
        <LabelRows entry={entry} />
        {relationship && <EntryReflections entry={entry} />}
        <EntryActions entry={entry} />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  feeling: { flex: 1 },
});
