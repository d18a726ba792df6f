import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { strings } from '../../i18n';
import requireShare from './requireShare';
import { getPhoneDate } from './shareAppearance';
import SnapshotList from './snapshot/SnapshotList';

const text = strings.shares.snapshot;

function ShareSnapshotScreen({ share }) {
  return (
    <Screen>
      <ScreenHeader title={text.title} subtitle={text.subtitle} />
      <SnapshotList
        snapshot={share.snapshot}
        creationDate={getPhoneDate(share.createdAt)}
        expiryDate={getPhoneDate(share.expiresAt)}
      />
    </Screen>
  );
}

export default requireShare(ShareSnapshotScreen);
