import DiaryPatternsScreen from '../../screens/patterns/DiaryPatternsScreen';
import PatternEntriesScreen from '../../screens/patterns/PatternEntriesScreen';
import PatternMonthsScreen from '../../screens/patterns/PatternMonthsScreen';
import requireDiary from '../../components/requireDiary';

export default {
  DiaryPatterns: requireDiary(DiaryPatternsScreen),
  PatternEntries: requireDiary(PatternEntriesScreen),
  PatternMonths: requireDiary(PatternMonthsScreen),
};
