import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Icon from '../../components/Icon';
import Notice from '../../components/Notice';
import PersonPicker from '../../components/PersonPicker';
import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import ScreenHeader from '../../components/ScreenHeader';
import SectionHeading from '../../components/SectionHeading';
import Typography from '../../components/Typography';
import useActiveRelationships from '../../hooks/useActiveRelationships';
import { strings } from '../../i18n';
import { selectDiaryEntries } from '../../store/entries';
import { selectRelationshipById } from '../../store/relationships';
import { startShareDraft } from '../../store/shares';
import { spacing } from '../../theme';
import useOpenQuickLog from '../quickLog/useOpenQuickLog';
import { TYPE_ICONS } from '../shares/shareAppearance';
import OfflineNotice from './OfflineNotice';

const text = strings.shares.builder;

function AudienceCard({ type, onPress }) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Avatar icon={TYPE_ICONS[type]} />
      <View style={styles.titles}>
        <Typography variant="cardTitle">{strings.shares.type[type]}</Typography>
        <Typography variant="caption" color="caption">
          {text.audienceDetail[type]}
        </Typography>
      </View>
      <Icon name="chevron-forward" size={18} color="caption" />
    </Card>
  );
}

/** The builder's first step. Its optional params are `relationshipId` and `entryIds`. */
export default function ShareAudienceScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const openQuickLog = useOpenQuickLog();
  const { lastUsed } = useActiveRelationships();
  const { relationshipId = lastUsed?.id, entryIds } = route.params ?? {};
  const relationship = useSelector((state) => selectRelationshipById(state, relationshipId));
  const hasEntries = useSelector((state) => selectDiaryEntries(state, relationshipId).length > 0);
  const startedDiaryId = useRef(null);

  const chooseType = (type) => {
    const isTypeCorrection = startedDiaryId.current === relationshipId;
    startedDiaryId.current = relationshipId;
    dispatch(startShareDraft({ type, relationshipId, entryIds, isTypeCorrection }));
    // From here on the draft holds the selection, also after a return to this step.
    navigation.setParams({ entryIds: undefined });
    navigation.navigate('ShareEntries');
  };

  return (
    <Screen>
      <ScreenHeader title={strings.shares.newShare} subtitle={text.step(1)}>
        {relationship && (
          <PersonPicker
            relationship={relationship}
            onChange={(id) => navigation.setParams({ relationshipId: id })}
          />
        )}
      </ScreenHeader>
      <ScreenBody>
        {hasEntries ? (
          <>
            <OfflineNotice />
            <SectionHeading>{text.audienceHeading}</SectionHeading>
            <AudienceCard type="circle" onPress={() => chooseType('circle')} />
            <AudienceCard type="therapist" onPress={() => chooseType('therapist')} />
            <Notice icon="lock-closed" message={text.reassurance} />
          </>
        ) : (
          <EmptyState
            icon="paper-plane"
            title={text.noEntriesTitle}
            message={text.noEntriesMessage}
            actionLabel={relationship ? strings.common.logMoment : strings.relationships.add}
            onAction={() => openQuickLog(relationship?.id)}
          />
        )}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: spacing.xs },
});
