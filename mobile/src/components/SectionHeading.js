import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import Typography from './Typography';

export default function SectionHeading({ children, style }) {
  return (
    <Typography role="heading" variant="overline" color="caption" style={[styles.heading, style]}>
      {children}
    </Typography>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm },
});
