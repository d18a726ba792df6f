import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import { strings } from '../../i18n';
import CardTitle from './CardTitle';
import CountsSection from './CountsSection';
import DaysSection from './DaysSection';
import PatternsSection from './PatternsSection';
import TrendSection from './TrendSection';

const text = strings.patterns;

/** The sections for the result of `summarizeWindow`, or what the window lacks for them. */
export default function WindowReport({ summary, onOpenEntries, onLogMoment }) {
  const { range, windowDays, entryCount, unclassifiedCount, dayCounts } = summary;
  if (entryCount === 0) {
    return (
      <EmptyState
        icon="calendar-clear"
        title={text.emptyWindowTitle(windowDays)}
        message={text.emptyWindowMessage}
        actionLabel={text.logEntry}
        onAction={onLogMoment}
      />
    );
  }

  const hasFeelings = Object.values(dayCounts).some((dayCount) => dayCount > 0);
  const sectionProps = { summary, onOpenEntries };
  return (
    <>
      {unclassifiedCount > 0 && (
        <Notice
          icon="time-outline"
          message={text.unclassified(unclassifiedCount)}
          actionLabel={text.view}
          onAction={() => onOpenEntries({ ...range, isUnclassified: true })}
        />
      )}
      {hasFeelings ? (
        <DaysSection {...sectionProps} />
      ) : (
        <Card>
          <CardTitle title={text.noFeelingsTitle} caption={text.noFeelingsMessage} />
          <Button
            variant="secondary"
            label={text.noFeelingsAction}
            onPress={() => onOpenEntries(range)}
          />
        </Card>
      )}
      <PatternsSection {...sectionProps} />
      {hasFeelings && <TrendSection {...sectionProps} />}
      <CountsSection {...sectionProps} />
    </>
  );
}
