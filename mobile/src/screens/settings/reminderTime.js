/** The reminder's local time, `{hour, minute}`, is a preference. It is undefined while off. */
import { selectPreference, setPreference } from '../../store/preferences';

const PREFERENCE_KEY = 'reminderTime';

export const selectReminderTime = (state) => selectPreference(state, PREFERENCE_KEY);

export const setReminderTime = (value) => setPreference({ key: PREFERENCE_KEY, value });

/** The date is fixed to one on which no time zone changes its offset. */
export const convertTimeToDate = ({ hour, minute }) => new Date(2020, 0, 8, hour, minute);

export const convertDateToTime = (date) => ({ hour: date.getHours(), minute: date.getMinutes() });
