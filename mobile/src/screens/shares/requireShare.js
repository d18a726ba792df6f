import { useSelector } from 'react-redux';

import MissingRecordScreen from '../../components/MissingRecordScreen';
import { strings } from '../../i18n';
import { selectShareById } from '../../store/shares';

/** Wraps a screen that has a `shareId` param, and passes it the `share` while that exists. */
export default function requireShare(ShareScreen) {
  return function ShareScreenGuard(screenProps) {
    const share = useSelector((state) => selectShareById(state, screenProps.route.params.shareId));
    if (share) return <ShareScreen {...screenProps} share={share} />;
    const { missingTitle, missingMessage } = strings.shares;
    return <MissingRecordScreen title={missingTitle} message={missingMessage} />;
  };
}
