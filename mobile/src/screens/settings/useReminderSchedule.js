import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { useServices } from '../../context/ServicesContext';
import { selectSessionStatus } from '../../store/session';
import { selectReminderTime } from './reminderTime';

/** Keeps the phone's schedule equal to the open account's preference. Signed out, there is none. */
export default function useReminderSchedule() {
  const { crashReports, reminders } = useServices();
  const status = useSelector(selectSessionStatus);
  const time = useSelector(selectReminderTime);
  useEffect(() => {
    if (status !== 'signedIn' && status !== 'signedOut') return;
    (time ? reminders.schedule(time) : reminders.cancel()).catch(crashReports.reportError);
  }, [crashReports, reminders, status, time]);
}
