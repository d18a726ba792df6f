import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import DayStrip, { STRIP_DAY_COUNT } from '../../components/DayStrip';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import SeparatedText from '../../components/SeparatedText';
import Typography from '../../components/Typography';
import useToday from '../../hooks/useToday';
import { strings } from '../../i18n';
import { selectDiaryEntries } from '../../store/entries';
import { countRatings, listRecentRatings } from '../../store/patterns';
import { formatRecentDate } from '../../utils/formatDate';
import { getLocalDate } from '../../utils/localDate';

export default function RelationshipCard({ relationship }) {
  const { id, name, role } = relationship;
  const navigation = useNavigation();
  const today = useToday();
  const entries = useSelector((state) => selectDiaryEntries(state, id));
  const ratings = listRecentRatings(entries, today, STRIP_DAY_COUNT);
  const activity =
    entries.length === 0
      ? [strings.relationships.noEntries]
      : [
          strings.common.entryCount(entries.length),
          formatRecentDate(getLocalDate(entries[0].occurredAt), today),
        ];

  return (
    <Card onPress={() => navigation.navigate('Diary', { relationshipId: id })}>
      <Row gap="md">
        <Avatar name={name} />
        <View style={styles.titles}>
          <Typography variant="cardTitle" numberOfLines={2}>
            {name}
          </Typography>
          <SeparatedText text={[strings.labels.role[role], ...activity].join(' · ')} />
        </View>
        <Icon name="chevron-forward" color="caption" />
      </Row>
      {entries.length > 0 && (
        <DayStrip
          ratings={ratings}
          label={strings.patterns.strip(STRIP_DAY_COUNT, countRatings(ratings))}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, gap: 2 },
});
