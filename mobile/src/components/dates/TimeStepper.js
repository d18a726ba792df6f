import { addMinutes, format } from 'date-fns';

import { useChangeAnnouncement } from '../../hooks/useAnnouncement';
import { strings } from '../../i18n';
import { createStyleHook, radii, sizes } from '../../theme';
import Row from '../Row';
import Touchable from '../Touchable';
import Typography from '../Typography';

const { timeSteps } = strings.entries.when;

/** Steps the Date `value` by an hour or by five minutes. */
export default function TimeStepper({ value, onChange }) {
  const styles = useStyles();
  const time = format(value, 'h:mm aaa');
  useChangeAnnouncement(time);

  const renderStep = ({ label, description }, minuteCount) => (
    <Touchable
      aria-label={description}
      onPress={() => onChange(addMinutes(value, minuteCount))}
      style={styles.step}
    >
      <Typography variant="captionStrong" color="accent" allowFontScaling={false}>
        {label}
      </Typography>
    </Touchable>
  );

  return (
    <Row gap="xs">
      {renderStep(timeSteps.earlierHour, -60)}
      {renderStep(timeSteps.earlierMinutes, -5)}
      <Typography variant="cardTitle" isCentered style={styles.time}>
        {time}
      </Typography>
      {renderStep(timeSteps.laterMinutes, 5)}
      {renderStep(timeSteps.laterHour, 60)}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  step: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
  time: { flex: 1 },
}));
