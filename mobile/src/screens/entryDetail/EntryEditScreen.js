import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../../components/Button';
import WhenPicker from '../../components/dates/WhenPicker';
import EntryFields from '../../components/entries/EntryFields';
import ErrorNotice from '../../components/ErrorNotice';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import ScreenHeader from '../../components/ScreenHeader';
import useDiscardGuard from '../../hooks/useDiscardGuard';
import useSubmitForm from '../../hooks/useSubmitForm';
import { strings } from '../../i18n';
import { createEntry, editEntry, selectEntryById } from '../../store/entries';
import { formatOccurredAt } from '../../utils/localDate';
import { entrySchema } from '../../utils/validation';

/** If another device deletes the entry meanwhile, the typed text is saved as a new one. */
export default function EntryEditScreen({ navigation, route }) {
  const { entryId } = route.params;
  const dispatch = useDispatch();
  const entry = useSelector((state) => selectEntryById(state, entryId));
  const [{ text, feeling, occurredAt, relationshipId }] = useState(entry);
  const defaultValues = { text, feeling, occurredAt };

  const { control, setValue, submit, submitError, isSubmitting, isDirty } = useSubmitForm({
    schema: entrySchema,
    defaultValues,
    onSubmit: async (values) => {
      const fields = { ...values, occurredAt: values.occurredAt ?? formatOccurredAt(new Date()) };
      // Untouched fields are left out, so that they cannot undo what another device synced meanwhile.
      const changedFields = Object.fromEntries(
        Object.entries(fields).filter(([name, value]) => value !== defaultValues[name]),
      );
      let savedId = entryId;
      if (entry) await dispatch(editEntry(entryId, changedFields));
      else savedId = await dispatch(createEntry({ ...fields, relationshipId }));
      disableGuard();
      navigation.popTo('EntryDetail', { entryId: savedId });
    },
  });
  const disableGuard = useDiscardGuard(isDirty);
  const typedText = useWatch({ control, name: 'text' }).trim();
  const isEditedElsewhere = entry && entry.text !== text && entry.text !== typedText;

  return (
    <Screen>
      <ScreenHeader title={strings.entries.editTitle} />
      <ScreenBody>
        <EntryFields control={control} />
        <Row>
          <WhenPicker
            value={useWatch({ control, name: 'occurredAt' })}
            onChange={(value) => setValue('occurredAt', value, { shouldDirty: true })}
          />
        </Row>
        {!entry && <Notice message={strings.entries.deletedDuringEdit} />}
        {isEditedElsewhere && <Notice message={strings.entries.changedDuringEdit(entry.text)} />}
        <ErrorNotice error={submitError} />
        <Button label={strings.common.save} isBusy={isSubmitting} onPress={submit} />
      </ScreenBody>
    </Screen>
  );
}
