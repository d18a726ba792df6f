import DiaryPatternsScreen from '../../screens/patterns/DiaryPatternsScreen';
import PatternEntriesScreen from '../../screens/patterns/PatternEntriesScreen';
import PatternMonthsScreen from '../../screens/patterns/PatternMonthsScreen';

export default {
  DiaryPatterns: DiaryPatternsScreen,
  PatternEntries: PatternEntriesScreen,
  PatternMonths: PatternMonthsScreen,
};
