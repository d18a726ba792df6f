import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useDispatch, useSelector, useStore } from 'react-redux';

import Button from '../../components/Button';
import WhenPicker from '../../components/dates/WhenPicker';
import EntryFields from '../../components/entries/EntryFields';
import ErrorNotice from '../../components/ErrorNotice';
import Notice from '../../components/Notice';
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
import { entrySchema } from '../../utils/validation';
import ChooseDiaryButton from './ChooseDiaryButton';
import getInputHeights from './getInputHeights';
import { QUICK_LOG_DRAFT_KEY as DRAFT_KEY } from './quickLogDraft';

const EMPTY_ENTRY = { text: '', feeling: null, occurredAt: null };

/** Writes one entry and closes with its id. The draft survives a dismissal or a restart. */
export default function QuickLogSheet({ relationshipId: requestedId, onClose }) {
  const dispatch = useDispatch();
  const store = useStore();
  const { haptics } = useServices();
  const { lastUsed } = useActiveRelationships();
  const [draft] = useState(() => selectDraft(store.getState(), DRAFT_KEY));
  // State, not a selector: a sync that deletes or archives the diary must not redirect the entry.
  const [relationshipId, setRelationshipId] = useState(
    requestedId ?? draft?.relationshipId ?? lastUsed?.id,
  );
  const relationship = useSelector((state) => selectRelationshipById(state, relationshipId));
  const inputHeights = getInputHeights(useWindowDimensions().height);

  const { control, setValue, submit, submitError, isSubmitting } = useSubmitForm({
    schema: entrySchema,
    defaultValues: draft?.fields ?? EMPTY_ENTRY,
    onSubmit: async (fields) => {
      const entryId = await dispatch(createEntry({ ...fields, relationshipId }));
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

  // The draft exists until the write ends, so a sheet reopened meanwhile could save it again.
  const closeUnlessSaving = () => {
    if (!isSubmitting) onClose();
  };

  return (
    <Sheet
      title={strings.entries.prompt}
      onClose={closeUnlessSaving}
      trailing={
        relationship && <PersonPicker relationship={relationship} onChange={setRelationshipId} />
      }
      footer={
        relationship ? (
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
        ) : (
          <>
            <Notice variant="error" message={strings.entries.diaryDeleted} />
            <ChooseDiaryButton onChange={setRelationshipId} />
          </>
        )
      }
    >
      <EntryFields control={control} inputStyle={inputHeights} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  saveButton: { flexGrow: 1 },
});
