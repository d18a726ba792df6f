import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector, useStore } from 'react-redux';

import Button from '../../components/Button';
import WhenPicker from '../../components/dates/WhenPicker';
import EntryFields from '../../components/entries/EntryFields';
import ErrorNotice from '../../components/ErrorNotice';
import PersonPicker from '../../components/PersonPicker';
import Row from '../../components/Row';
import Sheet from '../../components/Sheet';
import { useServices } from '../../context/ServicesContext';
import useActiveRelationships from '../../hooks/useActiveRelationships';
import useSubmitForm from '../../hooks/useSubmitForm';
import { strings } from '../../i18n';
import { clearDraft, selectDraft, setDraft } from '../../store/drafts';
import { createEntry } from '../../store/entries';
import { selectRelationshipById } from '../../store/relationships';
import { formatOccurredAt } from '../../utils/localDate';
import { entrySchema } from '../../utils/validation';

const DRAFT_KEY = 'quickLog';
const EMPTY_ENTRY = { text: '', feeling: null, occurredAt: null };

/** Writes one entry and closes with its id. What she has typed survives a dismissal or a restart. */
export default function QuickLogSheet({ relationshipId: requestedId, onClose }) {
  const dispatch = useDispatch();
  const store = useStore();
  const { haptics } = useServices();
  const { lastUsed } = useActiveRelationships();
  const [draft] = useState(() => selectDraft(store.getState(), DRAFT_KEY));
  const [chosenId, setChosenId] = useState(requestedId ?? draft?.relationshipId);
  const chosen = useSelector((state) => selectRelationshipById(state, chosenId));
  const relationship = chosen ?? lastUsed;
  const relationshipId = relationship?.id ?? chosenId;

  const { control, setValue, submit, submitError, isSubmitting } = useSubmitForm({
    schema: entrySchema,
    defaultValues: draft?.fields ?? EMPTY_ENTRY,
    onSubmit: async (fields) => {
      const occurredAt = fields.occurredAt ?? formatOccurredAt(new Date());
      const entryId = await dispatch(createEntry({ ...fields, occurredAt, relationshipId }));
      dispatch(clearDraft(DRAFT_KEY));
      haptics.playLightImpact();
      onClose(entryId);
    },
  });

  const fields = useWatch({ control });
  useEffect(() => {
    const value = { fields, relationshipId };
    dispatch(fields.text ? setDraft({ key: DRAFT_KEY, value }) : clearDraft(DRAFT_KEY));
  }, [dispatch, fields, relationshipId]);

  return (
    <Sheet
      title={strings.entries.prompt}
      onClose={onClose}
      trailing={relationship && <PersonPicker relationship={relationship} onChange={setChosenId} />}
      footer={
        <>
          <ErrorNotice error={submitError} />
          <Row>
            <WhenPicker
              value={fields.occurredAt}
              onChange={(occurredAt) => setValue('occurredAt', occurredAt)}
            />
            <Button
              label={strings.common.save}
              isBusy={isSubmitting}
              onPress={submit}
              style={styles.saveButton}
            />
          </Row>
        </>
      }
    >
      <EntryFields control={control} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  saveButton: { flexGrow: 1 },
});
