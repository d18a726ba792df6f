import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import Typography from '../../components/Typography';
import { useServices } from '../../context/ServicesContext';
import useOpenUrl from '../../hooks/useOpenUrl';
import { strings } from '../../i18n';
import { sizes, spacing } from '../../theme';

const text = strings.subscription;

function SmallLink({ prefix, label, ...pressableProps }) {
  return (
    <Touchable style={styles.link} {...pressableProps}>
      <Typography variant="caption" color="caption" isCentered>
        {prefix && `${prefix} `}
        <Typography variant="captionStrong" color="accent">
          {label}
        </Typography>
      </Typography>
    </Touchable>
  );
}

export default function PaywallLinks({ canRestore, isInFooter, onRestore }) {
  const navigation = useNavigation();
  const { apiBaseUrl } = useServices();
  const openUrl = useOpenUrl();
  return (
    <View style={isInFooter && styles.footerLinks}>
      <Row isWrapping style={styles.row}>
        <SmallLink label={text.restore} disabled={!canRestore} onPress={onRestore} />
        <SmallLink role="link" label={text.terms} onPress={() => openUrl(`${apiBaseUrl}/terms`)} />
        <SmallLink
          role="link"
          label={text.privacy}
          onPress={() => openUrl(`${apiBaseUrl}/privacy`)}
        />
      </Row>
      <SmallLink
        prefix={text.supportQuestion}
        label={text.supportLink}
        onPress={() => navigation.navigate('Support')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footerLinks: { marginBottom: -spacing.md },
  row: { justifyContent: 'space-around' },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.sm },
});
