import { strings } from '../i18n';
import MissingRecordScreen from './MissingRecordScreen';

export default function MissingDiaryScreen() {
  const { missingTitle, missingMessage } = strings.diary;
  return <MissingRecordScreen title={missingTitle} message={missingMessage} />;
}
