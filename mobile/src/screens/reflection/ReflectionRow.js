import { useNavigation } from '@react-navigation/native';

import ListRow from '../../components/ListRow';
import { strings } from '../../i18n';
import { isReflectionOpen } from '../../store/reflections';
import { formatTimestamp } from '../../utils/formatDate';
import formatExcerpt from '../../utils/formatExcerpt';

/** A reflection, titled with its first message. A tap opens it. */
export default function ReflectionRow({ reflection }) {
  const navigation = useNavigation();
  const { id, relationshipId, startedAt, turns } = reflection;
  const summary = strings.reflection.summary(formatTimestamp(startedAt), turns.length);
  return (
    <ListRow
      icon="chatbubbles"
      title={formatExcerpt(turns[0].message.text)}
      detail={
        isReflectionOpen(reflection) ? `${summary} · ${strings.reflection.stillOpen}` : summary
      }
      onPress={() => navigation.navigate('Reflection', { relationshipId, sessionId: id })}
    />
  );
}
