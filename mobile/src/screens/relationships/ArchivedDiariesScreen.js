import { useSelector } from 'react-redux';

import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import ScreenHeader from '../../components/ScreenHeader';
import { strings } from '../../i18n';
import { selectRelationships } from '../../store/relationships';
import RelationshipCard from './RelationshipCard';

const text = strings.relationships;

export default function ArchivedDiariesScreen({ navigation }) {
  const relationships = useSelector(selectRelationships).filter(({ archived }) => archived);
  return (
    <Screen>
      <ScreenHeader
        title={text.archived}
        subtitle={relationships.length > 0 && text.archivedSubtitle}
      />
      <ScreenBody>
        {relationships.length === 0 && (
          <EmptyState
            icon="archive"
            title={text.archivedEmptyTitle}
            message={text.archivedEmptyMessage}
            actionLabel={strings.common.goBack}
            onAction={navigation.goBack}
          />
        )}
        {relationships.map((relationship) => (
          <RelationshipCard key={relationship.id} relationship={relationship} />
        ))}
      </ScreenBody>
    </Screen>
  );
}
