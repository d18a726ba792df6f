import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import ChoicePills from '../../components/ChoicePills';
import ErrorNotice from '../../components/ErrorNotice';
import FormField from '../../components/forms/FormField';
import MissingDiaryScreen from '../../components/MissingDiaryScreen';
import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import ScreenHeader from '../../components/ScreenHeader';
import SectionHeading from '../../components/SectionHeading';
import useDiscardGuard from '../../hooks/useDiscardGuard';
import useSubmitForm from '../../hooks/useSubmitForm';
import { strings } from '../../i18n';
import { saveRelationship, selectRelationshipById } from '../../store/relationships';
import { spacing } from '../../theme';
import { ROLES } from '../../utils/labels';
import { relationshipSchema } from '../../utils/validation';
import DiaryActions from './DiaryActions';

const ROLE_OPTIONS = ROLES.map((role) => ({ value: role, label: strings.labels.role[role] }));

/** Adds a person, or edits the one that `relationshipId` names. */
export default function RelationshipEditScreen({ navigation, route }) {
  const relationshipId = route.params?.relationshipId;
  const dispatch = useDispatch();
  const relationship = useSelector((state) => selectRelationshipById(state, relationshipId));

  const { control, submit, submitError, isSubmitting, isDirty } = useSubmitForm({
    schema: relationshipSchema,
    defaultValues: { name: relationship?.name ?? '', role: relationship?.role ?? 'partner' },
    onSubmit: async (fields) => {
      const savedId = await dispatch(saveRelationship({ id: relationshipId, ...fields }));
      disableGuard();
      if (relationshipId) navigation.goBack();
      else navigation.replace('Diary', { relationshipId: savedId });
    },
  });
  const isMissing = Boolean(relationshipId) && !relationship;
  const disableGuard = useDiscardGuard(isDirty && !isMissing);
  const { field: role } = useController({ control, name: 'role' });
  const name = useWatch({ control, name: 'name' }).trim();

  if (isMissing) return <MissingDiaryScreen />;

  const returnHome = () => {
    disableGuard();
    navigation.popToTop();
  };

  return (
    <Screen>
      <ScreenHeader
        title={relationship ? strings.relationships.editTitle : strings.relationships.add}
      />
      <ScreenBody>
        <View style={styles.avatar}>
          <Avatar name={name} icon={name ? undefined : 'person'} size={72} />
        </View>
        <FormField
          control={control}
          name="name"
          label={strings.relationships.name}
          placeholder={strings.relationships.namePlaceholder}
          hint={strings.relationships.nameHint}
          autoFocus={!relationship}
          autoCapitalize="words"
          autoCorrect={false}
          autoComplete="off"
        />
        <SectionHeading>{strings.relationships.role}</SectionHeading>
        <ChoicePills
          isStretched
          optionStyle={styles.role}
          label={strings.relationships.role}
          options={ROLE_OPTIONS}
          value={role.value}
          onChange={role.onChange}
        />
        <ErrorNotice error={submitError} />
        <Button
          label={relationship ? strings.common.save : strings.relationships.startDiary}
          isBusy={isSubmitting}
          onPress={submit}
          style={styles.saveButton}
        />
        {relationship && <DiaryActions relationship={relationship} onLeave={returnHome} />}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center' },
  role: { minWidth: '28%' },
  saveButton: { marginVertical: spacing.md },
});
