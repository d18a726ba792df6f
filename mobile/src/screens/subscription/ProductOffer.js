import { ActivityIndicator, StyleSheet, View } from 'react-native';

import Card from '../../components/Card';
import Icon from '../../components/Icon';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
import Typography from '../../components/Typography';
import { useAppearance } from '../../context/AppearanceContext';
import { strings } from '../../i18n';

const text = strings.subscription;
const BENEFITS_BY_ICON = { infinite: text.unlimited, book: text.staysFree };

/** What the subscription gives, and the store's price once `product` has loaded. */
export default function ProductOffer({ product, isLoading }) {
  const { colors } = useAppearance();
  return (
    <>
      {Object.entries(BENEFITS_BY_ICON).map(([icon, benefit]) => (
        <Row key={icon} gap="md">
          <IconTile icon={icon} />
          <Typography style={styles.growing}>{benefit}</Typography>
        </Row>
      ))}
      {(product || isLoading) && (
        <Card variant="accent">
          <Row gap="md">
            <Icon name="radio-button-on" size={22} color="accent" />
            <View style={styles.growing}>
              <Typography variant="cardTitle">{text.productName}</Typography>
              <Typography variant="caption" color="caption">
                {product ? text.renews[product.period] : text.loadingPrice}
              </Typography>
            </View>
            {product ? (
              <Typography variant="heading">{product.price}</Typography>
            ) : (
              <ActivityIndicator aria-hidden color={colors.accent} />
            )}
          </Row>
        </Card>
      )}
      {product && (
        <Typography variant="caption" color="caption">
          {`${text.renewalTerms(product)} ${text.receiptNote}`}
        </Typography>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  growing: { flex: 1 },
});
