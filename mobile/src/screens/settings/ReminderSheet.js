import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import BrandMark from '../../components/BrandMark';
import Button from '../../components/Button';
import TimeStepper from '../../components/dates/TimeStepper';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import RowGroup from '../../components/RowGroup';
import SectionHeading from '../../components/SectionHeading';
import Sheet from '../../components/Sheet';
import { showToast } from '../../components/toasts';
import { useServices } from '../../context/ServicesContext';
import { strings } from '../../i18n';
import { sizes } from '../../theme';
import {
  convertDateToTime,
  convertTimeToDate,
  selectReminderTime,
  setReminderTime,
} from './reminderTime';

const text = strings.settings.reminder;
const DEFAULT_TIME = { hour: 20, minute: 0 };

export default function ReminderSheet({ onClose }) {
  const dispatch = useDispatch();
  const { openSettings, reminders } = useServices();
  const savedTime = useSelector(selectReminderTime);
  const [time, setTime] = useState(savedTime ?? DEFAULT_TIME);
  const [isRefused, setIsRefused] = useState(false);

  function saveTime(value) {
    dispatch(setReminderTime(value));
    showToast(value ? text.setToast : text.offToast);
    onClose();
  }

  async function enableReminder() {
    if (await reminders.requestPermission()) saveTime(time);
    else setIsRefused(true);
  }

  return (
    <Sheet
      title={text.title}
      subtitle={text.subtitle}
      onClose={onClose}
      footer={
        <>
          {isRefused && (
            <Notice
              variant="error"
              message={text.notAllowed}
              actionLabel={text.openSettings}
              onAction={openSettings}
            />
          )}
          <Button label={savedTime ? strings.common.save : text.turnOn} onPress={enableReminder} />
          {savedTime && (
            <Button variant="secondary" label={text.turnOff} onPress={() => saveTime(undefined)} />
          )}
        </>
      }
    >
      <SectionHeading>{text.time}</SectionHeading>
      <TimeStepper
        value={convertTimeToDate(time)}
        onChange={(date) => setTime(convertDateToTime(date))}
      />
      <SectionHeading>{text.preview}</SectionHeading>
      <RowGroup>
        <ListRow
          leading={<BrandMark size={sizes.iconTile} />}
          title={strings.common.appName}
          detail={text.notification}
        />
      </RowGroup>
    </Sheet>
  );
}
