import { StyleSheet, View } from 'react-native';

import Typography from '../../components/Typography';

/** The sentence that leads a chart card, with a caption under it. */
export default function CardTitle({ title, caption }) {
  return (
    <View style={styles.titles}>
      <Typography variant="cardTitle">{title}</Typography>
      <Typography variant="caption" color="caption">
        {caption}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { flexShrink: 1, flexGrow: 1, gap: 2 },
});
