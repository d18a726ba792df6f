import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import Card from './Card';
import IconButton from './IconButton';
import IconTile from './IconTile';
import Row from './Row';
import Typography from './Typography';

/** A dismissible home-screen card that offers a setting. `text` is `{title, message, decline}`. */
export default function OfferCard({ variant, icon, text, onDecline, children }) {
  return (
    <Card variant={variant}>
      <Row gap="md">
        <IconTile icon={icon} />
        <Typography role="heading" variant="cardTitle" style={styles.title}>
          {text.title}
        </Typography>
        <IconButton
          isPlain
          icon="close"
          color="caption"
          label={text.decline}
          onPress={onDecline}
          style={styles.decline}
        />
      </Row>
      <Typography color="secondary">{text.message}</Typography>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  decline: { margin: -spacing.sm },
});
