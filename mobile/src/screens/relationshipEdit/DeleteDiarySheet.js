import { useState } from 'react';
import { useSelector } from 'react-redux';

import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import TextField from '../../components/TextField';
import Typography from '../../components/Typography';
import { strings } from '../../i18n';
import { selectDiaryEntries } from '../../store/entries';
import { foldText } from '../../utils/searchText';

const text = strings.relationships;

/** Closes with true once she has typed the person's name and confirmed. */
export default function DeleteDiarySheet({ relationship, onClose }) {
  const entryCount = useSelector((state) => selectDiaryEntries(state, relationship.id).length);
  const [typedName, setTypedName] = useState('');
  const isNameMatched = foldText(typedName.trim()) === foldText(relationship.name);

  return (
    <Sheet
      title={text.deleteTitle}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          label={text.deleteForever}
          disabled={!isNameMatched}
          onPress={() => onClose(true)}
        />
      }
    >
      <Typography color="secondary">{text.deleteMessage(entryCount)}</Typography>
      <TextField
        label={text.deleteConfirmation}
        hint={text.deleteHint(relationship.name)}
        value={typedName}
        onChangeText={setTypedName}
        autoCorrect={false}
        autoComplete="off"
      />
    </Sheet>
  );
}
