import { FlashList } from '@shopify/flash-list';
import { useSelector } from 'react-redux';

import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import TabHeader from '../../components/TabHeader';
import useBottomClearance from '../../hooks/useBottomClearance';
import { strings } from '../../i18n';
import { getShareStatus, selectShares } from '../../store/shares';
import { spacing } from '../../theme';
import ShareCard from './ShareCard';

const text = strings.shares;
/** Without this, a share added at the top of the list would stay scrolled out of view. */
const FOLLOW_TOP = { disabled: true };

const getShareId = (share) => share.id;
const isActive = (share) => getShareStatus(share) === 'active';
const renderShare = ({ item }) => <ShareCard share={item} />;

export default function SharesScreen({ navigation }) {
  const shares = useSelector(selectShares);
  const paddingBottom = useBottomClearance();
  const openBuilder = () => navigation.navigate('ShareBuilder');

  return (
    <Screen>
      <TabHeader title={text.title}>
        <IconButton icon="add" label={text.newShare} onPress={openBuilder} />
      </TabHeader>
      {shares.length === 0 ? (
        <ScreenBody>
          <EmptyState
            icon="paper-plane"
            title={text.emptyTitle}
            message={text.emptyMessage}
            actionLabel={text.emptyAction}
            onAction={openBuilder}
          />
        </ScreenBody>
      ) : (
        <FlashList
          data={[...shares.filter(isActive), ...shares.filter((share) => !isActive(share))]}
          renderItem={renderShare}
          keyExtractor={getShareId}
          maintainVisibleContentPosition={FOLLOW_TOP}
          contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
        />
      )}
    </Screen>
  );
}
