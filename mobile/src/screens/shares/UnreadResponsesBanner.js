import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import { strings } from '../../i18n';
import { selectUnreadResponses } from '../../store/shares';

/** Counts unread responses without showing a word of them. Renders nothing when there are none. */
export default function UnreadResponsesBanner() {
  const navigation = useNavigation();
  const responses = useSelector(selectUnreadResponses);
  if (responses.length === 0) return null;

  const { shareId } = responses[0];
  const openResponses = () =>
    responses.every((response) => response.shareId === shareId)
      ? navigation.navigate('Responses', { shareId })
      : navigation.navigate('Shares');

  return (
    <RowGroup variant="accent">
      <ListRow
        icon="chatbubbles"
        title={strings.shares.unreadBanner(responses.length)}
        onPress={openResponses}
      />
    </RowGroup>
  );
}
