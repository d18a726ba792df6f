import Notice from '../../components/Notice';
import Typography from '../../components/Typography';
import { useOpenSheet } from '../../context/SheetContext';
import useFreeSessionsLeft from '../../hooks/useFreeSessionsLeft';
import useIsOnline from '../../hooks/useIsOnline';
import useToday from '../../hooks/useToday';
import { strings } from '../../i18n';
import { getNextMonthStart } from '../../store/reflections';
import { formatLongDate } from '../../utils/formatDate';
import PaywallSheet from '../subscription/PaywallSheet';

/** Says why sending is unavailable, or that sending spends a free session. */
export default function SendingNotice({ isNewSession }) {
  const text = strings.reflection;
  const openSheet = useOpenSheet();
  const isOnline = useIsOnline();
  const today = useToday();
  const freeSessionsLeft = useFreeSessionsLeft();

  if (!isOnline) return <Notice variant="offline" message={text.offline} />;
  if (!isNewSession || freeSessionsLeft === null) return null;
  if (freeSessionsLeft === 0) {
    return (
      <Notice
        message={text.allowanceUsed(formatLongDate(getNextMonthStart(today)))}
        actionLabel={text.seePlus}
        onAction={() => openSheet(PaywallSheet)}
      />
    );
  }
  return (
    <Typography variant="caption" color="caption" isCentered>
      {text.costNotice(freeSessionsLeft)}
    </Typography>
  );
}
