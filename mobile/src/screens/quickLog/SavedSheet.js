import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import Button from '../../components/Button';
import EntryChips from '../../components/entries/EntryChips';
import Icon from '../../components/Icon';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Sheet from '../../components/Sheet';
import EntrySupportCard from '../../components/support/EntrySupportCard';
import Typography from '../../components/Typography';
import { strings } from '../../i18n';
import { selectEntryById } from '../../store/entries';
import { selectRelationshipById } from '../../store/relationships';
import { isCrisisEntry } from '../../utils/crisis';
import SuggestionList from './suggestions/SuggestionList';

/** Confirms a save and offers suggestions. "Log another" closes it with the diary's id. */
export default function SavedSheet({ entryId, onClose }) {
  const entry = useSelector((state) => selectEntryById(state, entryId));
  const relationship = useSelector((state) => selectRelationshipById(state, entry?.relationshipId));
  const title = relationship ? strings.entries.savedTo(relationship.name) : strings.entries.saved;
  // A crisis entry's text and chips would push the helplines out of view on a small screen.
  const isCrisis = Boolean(entry) && isCrisisEntry(entry);

  return (
    <Sheet
      title={title}
      leading={<Icon name="checkmark-circle" size={28} color="good" />}
      onClose={onClose}
      footer={
        <Row isWrapping>
          {relationship && (
            <Button
              variant="secondary"
              label={strings.entries.logAnother}
              onPress={() => onClose(relationship.id)}
              style={styles.button}
            />
          )}
          <Button
            variant="secondary"
            label={strings.common.done}
            onPress={onClose}
            style={styles.button}
          />
        </Row>
      }
    >
      {entry && (
        <>
          {!isCrisis && (
            <Typography color="secondary" numberOfLines={3}>
              {entry.text}
            </Typography>
          )}
          {relationship && !isCrisis && <EntryChips entry={entry} />}
          {!relationship && (
            <Notice variant="offline" icon="file-tray" message={strings.entries.orphanedNotice} />
          )}
          <EntrySupportCard entry={entry} />
          {relationship && <SuggestionList entry={entry} relationship={relationship} />}
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
});
