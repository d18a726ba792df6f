import { useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import ActionRow from '../../components/ActionRow';
import Sheet from '../../components/Sheet';
import TextField from '../../components/TextField';
import Typography from '../../components/Typography';
import { strings } from '../../i18n';
import { selectDiaryEntries } from '../../store/entries';
import { selectActiveShareIdsByDiary } from '../../store/shares';
import { foldText } from '../../utils/searchText';
import ActiveShareWarning from '../shares/ActiveShareWarning';
import useShareRevocation from '../shares/useShareRevocation';

const text = strings.relationships;

/** Closes with true once the name is typed. The field is in the footer, above the keyboard. */
export default function DeleteDiarySheet({ relationship, onClose }) {
  const entryCount = useSelector((state) => selectDiaryEntries(state, relationship.id).length);
  const shareIds = useSelector(
    (state) => selectActiveShareIdsByDiary(state, relationship.id),
    shallowEqual,
  );
  const revocation = useShareRevocation(shareIds, () => onClose(true));
  const [typedName, setTypedName] = useState('');
  const isNameMatched = foldText(typedName.trim()) === foldText(relationship.name);

  return (
    <Sheet
      title={text.deleteTitle}
      onClose={onClose}
      footer={
        <>
          <TextField
            label={text.deleteConfirmation}
            hint={text.deleteHint(relationship.name)}
            value={typedName}
            onChangeText={setTypedName}
            autoCorrect={false}
            autoComplete="off"
          />
          <ActionRow
            action={{
              variant: 'danger',
              label: text.deleteForever,
              disabled: !isNameMatched,
              isBusy: revocation.isRevoking,
              onPress: revocation.confirmDeletion,
            }}
            onCancel={onClose}
          />
        </>
      }
    >
      <Typography color="secondary">{text.deleteMessage(entryCount)}</Typography>
      <ActiveShareWarning
        revocation={revocation}
        formatWarning={strings.shares.deletion.diaryWarning}
      />
    </Sheet>
  );
}
