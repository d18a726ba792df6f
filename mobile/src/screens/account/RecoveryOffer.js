import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../../components/Button';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
import Typography from '../../components/Typography';
import useToday from '../../hooks/useToday';
import { strings } from '../../i18n';
import { dismissRecoveryOffer, selectIsRecoveryOffered } from '../../store/account';
import { spacing } from '../../theme';

const text = strings.account.recovery;

/** A home-screen card in her first week, until she sets up recovery or dismisses it. */
export default function RecoveryOffer() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const today = useToday();
  const isOffered = useSelector((state) => selectIsRecoveryOffered(state, today));

  if (!isOffered) return null;
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="key" />
        <Typography role="heading" variant="cardTitle" style={styles.title}>
          {text.offerTitle}
        </Typography>
        <IconButton
          isPlain
          icon="close"
          color="caption"
          label={text.offerDecline}
          onPress={() => dispatch(dismissRecoveryOffer())}
          style={styles.dismiss}
        />
      </Row>
      <Typography color="secondary">{text.offerMessage}</Typography>
      <Button
        variant="secondary"
        label={text.offerAction}
        onPress={() => navigation.navigate('Recovery')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  dismiss: { margin: -spacing.sm },
});
