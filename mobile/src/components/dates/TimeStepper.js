import { addHours, addMinutes, format } from 'date-fns';
import { StyleSheet } from 'react-native';

import useAnnouncement from '../../hooks/useAnnouncement';
import { strings } from '../../i18n';
import IconButton from '../IconButton';
import Row from '../Row';
import Typography from '../Typography';

const MINUTE_STEP = 5;
const { when } = strings.entries;

/** Steps the Date `value` by an hour or by five minutes. */
export default function TimeStepper({ value, onChange }) {
  const time = format(value, 'h:mm aaa');
  useAnnouncement(time);
  const renderStep = (icon, label, nextValue) => (
    <IconButton icon={icon} label={label} color="accent" onPress={() => onChange(nextValue)} />
  );
  return (
    <Row gap="xs">
      {renderStep('play-back-outline', when.earlierHour, addHours(value, -1))}
      {renderStep('remove', when.earlierMinutes, addMinutes(value, -MINUTE_STEP))}
      <Typography variant="cardTitle" isCentered style={styles.time}>
        {time}
      </Typography>
      {renderStep('add', when.laterMinutes, addMinutes(value, MINUTE_STEP))}
      {renderStep('play-forward-outline', when.laterHour, addHours(value, 1))}
    </Row>
  );
}

const styles = StyleSheet.create({
  time: { flex: 1 },
});
