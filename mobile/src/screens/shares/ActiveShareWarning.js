import Notice from '../../components/Notice';
import RowGroup from '../../components/RowGroup';
import ToggleRow from '../../components/ToggleRow';
import { strings } from '../../i18n';

const text = strings.shares.deletion;

/** Warns that a deletion leaves active shares as they are. `revocation` is from useShareRevocation. */
export default function ActiveShareWarning({ revocation, formatWarning }) {
  const { shareCount, shouldRevoke, setShouldRevoke, hasFailed } = revocation;
  if (shareCount === 0) return null;
  return (
    <>
      {hasFailed && shouldRevoke && <Notice variant="error" message={text.revokeFailed} />}
      <Notice icon="link" message={formatWarning(shareCount)} />
      <RowGroup>
        <ToggleRow title={text.revoke(shareCount)} isOn={shouldRevoke} onChange={setShouldRevoke} />
      </RowGroup>
    </>
  );
}
