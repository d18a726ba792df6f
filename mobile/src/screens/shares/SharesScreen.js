import { useSelector } from 'react-redux';

import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import TabHeader from '../../components/TabHeader';
import { strings } from '../../i18n';
import { getShareStatus, selectShares } from '../../store/shares';
import ShareCard from './ShareCard';

const text = strings.shares;

const isActive = (share) => getShareStatus(share) === 'active';
const renderShare = (share) => <ShareCard share={share} />;

export default function SharesScreen({ navigation }) {
  const shares = useSelector(selectShares);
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
        <CardList
          items={[...shares.filter(isActive), ...shares.filter((share) => !isActive(share))]}
          renderCard={renderShare}
        />
      )}
    </Screen>
  );
}
