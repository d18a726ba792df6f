import { useOpenSheet } from '../../context/SheetContext';
import { strings } from '../../i18n';
import { formatDateAndTime } from '../../utils/formatDate';
import Pill from '../Pill';
import WhenSheet from './WhenSheet';

/** Shows and changes an `occurredAt` string. Null stands for the moment of saving. */
export default function WhenPicker({ value, onChange }) {
  const openSheet = useOpenSheet();
  const label = value ? formatDateAndTime(value) : strings.entries.when.now;
  const chooseTime = async () => {
    const occurredAt = await openSheet(WhenSheet, { occurredAt: value });
    if (occurredAt !== undefined) onChange(occurredAt);
  };
  return (
    <Pill
      hasMenu
      icon="time-outline"
      label={label}
      aria-label={strings.entries.when.change(label)}
      onPress={chooseTime}
    />
  );
}
