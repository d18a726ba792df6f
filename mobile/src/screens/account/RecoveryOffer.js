import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../../components/Button';
import OfferCard from '../../components/OfferCard';
import useToday from '../../hooks/useToday';
import { strings } from '../../i18n';
import { dismissRecoveryOffer, selectIsRecoveryOffered } from '../../store/account';

const text = strings.account.recovery.offer;

/** A home-screen card in the first week, until recovery is set up or the card is dismissed. */
export default function RecoveryOffer() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const today = useToday();
  const isOffered = useSelector((state) => selectIsRecoveryOffered(state, today));

  if (!isOffered) return null;
  return (
    <OfferCard icon="key" text={text} onDecline={() => dispatch(dismissRecoveryOffer())}>
      <Button
        variant="secondary"
        label={text.accept}
        onPress={() => navigation.navigate('Recovery')}
      />
    </OfferCard>
  );
}
