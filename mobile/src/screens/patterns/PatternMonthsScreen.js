import { useSelector } from 'react-redux';

import CardList from '../../components/CardList';
import requireDiary from '../../components/requireDiary';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { strings } from '../../i18n';
import { selectDiaryEntries } from '../../store/entries';
import { listMonthRanges, summarizeRange } from '../../store/patterns';
import RangeRow from './RangeRow';
import useOpenEntries from './useOpenEntries';

/** Every month of a diary. A month is counted only when its row is drawn. */
function PatternMonthsScreen({ relationship }) {
  const entries = useSelector((state) => selectDiaryEntries(state, relationship.id));
  const openEntries = useOpenEntries(relationship.id);
  return (
    <Screen>
      <ScreenHeader title={strings.patterns.monthsHeading} subtitle={relationship.name} />
      <CardList
        items={listMonthRanges(entries)}
        getKey={(range) => range.fromDate}
        renderCard={(range) => (
          <RowGroup>
            <RangeRow summary={summarizeRange(entries, range)} onOpenEntries={openEntries} />
          </RowGroup>
        )}
      />
    </Screen>
  );
}

export default requireDiary(PatternMonthsScreen);
