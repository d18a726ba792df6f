import { useNavigation } from '@react-navigation/native';

import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SectionHeading from '../../components/SectionHeading';
import { strings } from '../../i18n';
import { listMonthRanges, summarizeRange } from '../../store/patterns';
import RangeRow from './RangeRow';

const PREVIEW_MONTH_COUNT = 4;

/** The latest months of the whole diary, and a link to the rest. */
export default function MonthsSection({ relationshipId, entries, onOpenEntries }) {
  const navigation = useNavigation();
  const months = listMonthRanges(entries);
  return (
    <>
      <SectionHeading>{strings.patterns.monthsHeading}</SectionHeading>
      <RowGroup>
        {months.slice(0, PREVIEW_MONTH_COUNT).map((range) => (
          <RangeRow
            key={range.fromDate}
            summary={summarizeRange(entries, range)}
            onOpenEntries={onOpenEntries}
          />
        ))}
        {months.length > PREVIEW_MONTH_COUNT && (
          <ListRow
            icon="calendar"
            title={strings.patterns.allMonths(months.length)}
            onPress={() => navigation.navigate('PatternMonths', { relationshipId })}
          />
        )}
      </RowGroup>
    </>
  );
}
