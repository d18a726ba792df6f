import { useNavigation } from '@react-navigation/native';

import ListRow from '../../components/ListRow';
import { strings } from '../../i18n';
import { isReflectionOpen } from '../../store/reflections';
import { formatDateAndTime } from '../../utils/formatDate';
import { formatOccurredAt } from '../../utils/localDate';

const MAX_TITLE_LENGTH = 70;

function truncateTitle(text) {
  const characters = [...text.replace(/\s+/g, ' ')];
  const title = characters.slice(0, MAX_TITLE_LENGTH).join('');
  return characters.length > MAX_TITLE_LENGTH ? `${title.trimEnd()}…` : title;
}

/** A reflection, titled with her first message. A tap opens it. */
export default function ReflectionRow({ reflection }) {
  const navigation = useNavigation();
  const { id, relationshipId, startedAt, turns } = reflection;
  const startText = formatDateAndTime(formatOccurredAt(new Date(startedAt)));
  return (
    <ListRow
      icon="chatbubbles"
      title={truncateTitle(turns[0].message.text)}
      detail={strings.reflection.summary(startText, turns.length)}
      value={isReflectionOpen(reflection) ? strings.reflection.stillOpen : undefined}
      onPress={() => navigation.navigate('Reflection', { relationshipId, sessionId: id })}
    />
  );
}
