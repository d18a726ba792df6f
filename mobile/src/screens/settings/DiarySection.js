import { format } from 'date-fns';
import { useSelector } from 'react-redux';

import ListRow from '../../components/ListRow';
import MenuSheet from '../../components/MenuSheet';
import RowGroup from '../../components/RowGroup';
import SectionHeading from '../../components/SectionHeading';
import { showErrorToast } from '../../components/toasts';
import { useAppearance } from '../../context/AppearanceContext';
import { useOpenSheet } from '../../context/SheetContext';
import { strings } from '../../i18n';
import ExportSheet from './ExportSheet';
import ReminderSheet from './ReminderSheet';
import { convertTimeToDate, selectReminderTime } from './reminderTime';

const text = strings.settings;

const APPEARANCE_ICONS = { dark: 'moon', light: 'sunny', system: 'phone-portrait' };
const APPEARANCE_OPTIONS = Object.entries(APPEARANCE_ICONS).map(([value, icon]) => ({
  value,
  icon,
  title: text.appearance.names[value],
}));

export default function DiarySection() {
  const openSheet = useOpenSheet();
  const { setting, changeSetting } = useAppearance();
  const reminderTime = useSelector(selectReminderTime);

  async function chooseAppearance() {
    const choice = await openSheet(MenuSheet, {
      title: text.appearance.title,
      options: APPEARANCE_OPTIONS,
      selectedValue: setting,
    });
    if (choice) await changeSetting(choice).catch(showErrorToast);
  }

  return (
    <>
      <SectionHeading>{text.diaryHeading}</SectionHeading>
      <RowGroup>
        <ListRow
          icon="contrast"
          title={text.appearance.title}
          value={text.appearance.names[setting]}
          onPress={chooseAppearance}
        />
        <ListRow
          icon="notifications"
          title={text.reminder.title}
          value={reminderTime ? format(convertTimeToDate(reminderTime), 'h:mm aaa') : text.off}
          onPress={() => openSheet(ReminderSheet)}
        />
        <ListRow
          icon="download"
          title={text.export.title}
          value={text.export.format}
          onPress={() => openSheet(ExportSheet)}
        />
      </RowGroup>
    </>
  );
}
