import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import useAnnouncement from '../../hooks/useAnnouncement';
import { strings } from '../../i18n';
import { spacing } from '../../theme';
import Button from '../Button';
import Icon from '../Icon';
import Row from '../Row';
import RowGroup from '../RowGroup';
import Typography from '../Typography';
import { renderContacts } from './renderContacts';
import { CRISIS_KINDS } from './supportResources';
import useSupportRegion from './useSupportRegion';

const CONTACT_COUNT = 2;

/** Every nation's helpline is kept, because any of them may be the user's. */
const takeContacts = (contacts, count) =>
  contacts.filter((contact, index) => index < count || contact.nation);

function selectContacts(resources, crisisKind) {
  if (crisisKind) return takeContacts(resources[crisisKind], CONTACT_COUNT);
  return [...new Set(CRISIS_KINDS.flatMap((kind) => takeContacts(resources[kind], 1)))];
}

/** The region's helplines for `crisisKind`, or one of each kind when the kind is unknown. */
export default function SupportCard({ crisisKind, onDismiss }) {
  const text = strings.support;
  const navigation = useNavigation();
  const { resources } = useSupportRegion();
  useAnnouncement(text.cardTitle);

  return (
    <RowGroup variant="support">
      <View style={styles.section}>
        <Row>
          <Icon name="heart" color="kind" />
          <Typography role="heading" variant="cardTitle" style={styles.title}>
            {text.cardTitle}
          </Typography>
        </Row>
        <Typography color="secondary">
          {text.cardMessage} {text.emergency(resources.emergencyNumbers)}
        </Typography>
      </View>
      {renderContacts(selectContacts(resources, crisisKind))}
      <View style={styles.footer}>
        <Typography variant="caption" color="caption">
          {text.historyNote}
        </Typography>
        <Row isWrapping style={styles.links}>
          <Button
            variant="link"
            label={text.moreSupport}
            onPress={() => navigation.navigate('Support')}
          />
          {onDismiss && <Button variant="link" label={text.dismiss} onPress={onDismiss} />}
        </Row>
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.md },
  title: { flex: 1 },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  links: { justifyContent: 'space-between', marginHorizontal: -spacing.sm },
});
