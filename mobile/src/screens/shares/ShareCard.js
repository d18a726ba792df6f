import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import SeparatedText from '../../components/SeparatedText';
import Typography from '../../components/Typography';
import useToday from '../../hooks/useToday';
import { strings } from '../../i18n';
import { selectRelationshipById } from '../../store/relationships';
import { getShareStatus, selectShareResponses, selectUnreadResponses } from '../../store/shares';
import { describeLifetime, TYPE_ICONS } from './shareAppearance';

const text = strings.shares;

function ShareCard({ share }) {
  const navigation = useNavigation();
  const today = useToday();
  const name = useSelector((state) => selectRelationshipById(state, share.relationshipId)?.name);
  const responseCount = useSelector((state) => selectShareResponses(state, share.id).length);
  const unreadCount = useSelector(
    (state) => selectUnreadResponses(state).filter(({ shareId }) => shareId === share.id).length,
  );
  const status = getShareStatus(share);
  const isActive = status === 'active';

  return (
    <Card
      variant={unreadCount > 0 ? 'accent' : 'plain'}
      onPress={() => navigation.navigate('Responses', { shareId: share.id })}
    >
      <Row gap="md">
        <Avatar name={name} icon={TYPE_ICONS[share.type]} />
        <View style={styles.titles}>
          <SeparatedText
            variant="cardTitle"
            color="text"
            numberOfLines={2}
            text={`${text.type[share.type]} · ${name ?? text.deletedDiary}`}
          />
          <SeparatedText
            text={`${strings.common.entryCount(share.entryIds.length)} · ${describeLifetime(share, today)}`}
          />
        </View>
        <Icon name="chevron-forward" size={18} color="caption" />
      </Row>
      {share.question && (
        <Typography color="secondary" numberOfLines={2}>
          {share.question}
        </Typography>
      )}
      <Row isWrapping gap="xs">
        <Chip
          label={text.status[status]}
          icon={isActive ? 'link' : 'lock-closed'}
          color={isActive ? 'good' : 'caption'}
        />
        {share.type === 'circle' && (isActive || responseCount > 0) && (
          <Chip icon="chatbubble" label={text.responseCount(responseCount)} />
        )}
        {unreadCount > 0 && <Chip color="accent" label={text.unreadCount(unreadCount)} />}
      </Row>
    </Card>
  );
}

export default memo(ShareCard);

const styles = StyleSheet.create({
  titles: { flex: 1 },
});
