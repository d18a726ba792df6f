import { StyleSheet, View } from 'react-native';

import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import ConfirmSheet from '../../components/ConfirmSheet';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Typography from '../../components/Typography';
import { useOpenSheet } from '../../context/SheetContext';
import useRunAction from '../../hooks/useRunAction';
import { strings } from '../../i18n';
import { deleteResponse } from '../../store/shares';
import { sizes, spacing } from '../../theme';
import { formatRecentDate } from '../../utils/formatDate';
import { getPhoneDate, READ_COLORS } from './shareAppearance';

const text = strings.shares.responses;
const ANSWER_FIELDS = ['standsOut', 'wantYouToKnow'];
const REMOVAL_PROMPT = {
  isDestructive: true,
  title: text.removeTitle,
  message: text.removeMessage,
  confirmLabel: text.removeConfirm,
};

export default function ResponseCard({ response }) {
  const openSheet = useOpenSheet();
  const runAction = useRunAction();
  const { nickname, read, createdAt } = response;

  const confirmRemoval = async () => {
    if (await openSheet(ConfirmSheet, REMOVAL_PROMPT)) {
      runAction(deleteResponse(response), text.removedToast);
    }
  };

  return (
    <Card style={styles.card}>
      <Row>
        <Avatar name={nickname} size={sizes.iconTile} />
        <Row isWrapping gap="xs" style={styles.identity}>
          <View style={styles.titles}>
            <Typography role="heading" variant="cardTitle">
              {nickname}
            </Typography>
            <Typography variant="caption" color="caption">
              {formatRecentDate(getPhoneDate(createdAt))}
            </Typography>
          </View>
          <Chip label={strings.shares.read[read]} color={READ_COLORS[read]} />
        </Row>
        <IconButton
          isPlain
          icon="trash-outline"
          color="caption"
          label={text.remove(nickname)}
          onPress={confirmRemoval}
          style={styles.removeButton}
        />
      </Row>
      {ANSWER_FIELDS.filter((field) => response[field]).map((field) => (
        <View key={field} style={styles.answer}>
          <Typography variant="overline" color="caption">
            {text[field]}
          </Typography>
          <Typography selectable>{response[field]}</Typography>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  identity: { flex: 1, justifyContent: 'space-between' },
  titles: { flexShrink: 1 },
  removeButton: { marginLeft: -spacing.sm, marginRight: -spacing.md },
  answer: { gap: spacing.xs },
});
