import { useSelector } from 'react-redux';

import IconButton from '../../components/IconButton';
import MissingRecordScreen from '../../components/MissingRecordScreen';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import ScreenHeader from '../../components/ScreenHeader';
import EntrySupportCard from '../../components/support/EntrySupportCard';
import { strings } from '../../i18n';
import { selectEntryById } from '../../store/entries';
import { selectRelationshipById } from '../../store/relationships';
import { formatDayHeading, formatTime } from '../../utils/formatDate';
import { getLocalDate } from '../../utils/localDate';
import EntryReflections from '../reflection/EntryReflections';
import ConflictChoice from './ConflictChoice';
import EntryActions from './EntryActions';
import EntryText from './EntryText';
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
        {!relationship && (
          <Notice variant="offline" icon="file-tray" message={strings.entries.orphanedNotice} />
        )}
        {relationship && entry.rejection && (
          <Notice variant="offline" message={strings.entries.rejectedNotice} />
        )}
        {entry.conflictTexts?.length > 0 ? (
          <ConflictChoice entry={entry} />
        ) : (
          <EntryText key={entryId} entry={entry} />
        )}
        <EntrySupportCard entry={entry} />
        <LabelRows entry={entry} />
        {relationship && <EntryReflections entry={entry} />}
        <EntryActions entry={entry} hasDiary={Boolean(relationship)} />
      </ScreenBody>
    </Screen>
  );
}
