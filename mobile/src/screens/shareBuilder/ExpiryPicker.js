import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import ChoicePills from '../../components/ChoicePills';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Typography from '../../components/Typography';
import { useChangeAnnouncement } from '../../hooks/useAnnouncement';
import { strings } from '../../i18n';
import { DEFAULT_EXPIRY_DAYS, MAX_EXPIRY_DAYS, MIN_EXPIRY_DAYS } from '../../store/shares';
import { spacing } from '../../theme';

const text = strings.shares.builder;
const PRESETS = [MIN_EXPIRY_DAYS, 7, DEFAULT_EXPIRY_DAYS, MAX_EXPIRY_DAYS].map((value) => ({
  value,
  label: text.dayCount(value),
}));

export default function ExpiryPicker({ days, onChange }) {
  useChangeAnnouncement(text.dayCount(days));
  return (
    <Card style={styles.card}>
      <Row>
        <IconButton
          icon="remove"
          color="accent"
          label={text.fewerDays}
          disabled={days <= MIN_EXPIRY_DAYS}
          onPress={() => onChange(days - 1)}
        />
        <Typography variant="heading" isCentered style={styles.value}>
          {text.dayCount(days)}
        </Typography>
        <IconButton
          icon="add"
          color="accent"
          label={text.moreDays}
          disabled={days >= MAX_EXPIRY_DAYS}
          onPress={() => onChange(days + 1)}
        />
      </Row>
      <ChoicePills
        isStretched
        label={text.expiryHeading}
        options={PRESETS}
        value={days}
        onChange={onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  value: { flex: 1 },
});
