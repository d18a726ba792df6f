import Notice from '../../components/Notice';
import useIsOnline from '../../hooks/useIsOnline';
import { strings } from '../../i18n';

export default function OfflineNotice() {
  if (useIsOnline()) return null;
  return <Notice variant="offline" message={strings.shares.builder.offline} />;
}
