import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SectionHeading from '../../components/SectionHeading';
import useReflectionAllowanceText from '../../hooks/useReflectionAllowanceText';
import { strings } from '../../i18n';
import { selectEntryReflections } from '../../store/reflections';
import ReflectionRow from './ReflectionRow';

/** Entry Detail's link to the companion, and the reflections that quote the entry. */
export default function EntryReflections({ entry: { id: entryId, relationshipId } }) {
  const navigation = useNavigation();
  const allowanceText = useReflectionAllowanceText(relationshipId);
  const reflections = useSelector((state) => selectEntryReflections(state, entryId));

  return (
    <>
      <SectionHeading>{strings.reflection.linkedHeading}</SectionHeading>
      <RowGroup>
        <ListRow
          icon="sparkles"
          title={strings.reflection.askAboutEntry}
          detail={allowanceText}
          onPress={() => navigation.navigate('Reflection', { relationshipId, entryId })}
        />
        {reflections.map((reflection) => (
          <ReflectionRow key={reflection.id} reflection={reflection} />
        ))}
      </RowGroup>
    </>
  );
}
