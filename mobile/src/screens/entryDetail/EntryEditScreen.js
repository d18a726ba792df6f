import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../../components/Button';
import WhenPicker from '../../components/dates/WhenPicker';
import EntryFields from '../../components/entries/EntryFields';
import ErrorNotice from '../../components/ErrorNotice';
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
      // If another device deleted the entry meanwhile, what she typed becomes a new one.
      await dispatch(
        entry ? editEntry(entryId, changedFields) : createEntry({ ...fields, relationshipId }),
      );
      disableGuard();
      navigation.pop(entry ? 1 : 2);
    },
  });
  const disableGuard = useDiscardGuard(isDirty);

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
        <ErrorNotice error={submitError} />
        <Button label={strings.common.save} isBusy={isSubmitting} onPress={submit} />
      </ScreenBody>
    </Screen>
  );
}
