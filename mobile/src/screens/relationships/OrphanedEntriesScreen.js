import { useSelector } from 'react-redux';

import EmptyState from '../../components/EmptyState';
import EntryList from '../../components/entries/EntryList';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import ScreenHeader from '../../components/ScreenHeader';
import { strings } from '../../i18n';
import { selectOrphanedEntries } from '../../store/entries';

const text = strings.relationships;

/** Unsent entries of a diary that was deleted on another device, to be moved or deleted. */
export default function OrphanedEntriesScreen({ navigation }) {
  const entries = useSelector(selectOrphanedEntries);
  return (
    <Screen>
      <ScreenHeader title={text.orphansTitle} />
      {entries.length === 0 ? (
        <ScreenBody>
          <EmptyState
            icon="checkmark"
            title={text.orphansEmptyTitle}
            message={text.orphansEmptyMessage}
            actionLabel={strings.common.goBack}
            onAction={navigation.goBack}
          />
        </ScreenBody>
      ) : (
        <EntryList entries={entries} header={<Notice message={text.orphansMessage} />} />
      )}
    </Screen>
  );
}
