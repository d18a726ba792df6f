import { useState } from 'react';

import EmptyState from '../../components/EmptyState';
import PersonPicker from '../../components/PersonPicker';
import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import TabHeader from '../../components/TabHeader';
import useActiveRelationships from '../../hooks/useActiveRelationships';
import { strings } from '../../i18n';
import PatternsBody from './PatternsBody';

/** The Patterns tab. Until a diary is chosen, it shows the one last written in. */
export default function PatternsScreen({ navigation }) {
  const { relationships, lastUsed } = useActiveRelationships();
  const [chosenId, setChosenId] = useState(null);
  const relationship = relationships.find(({ id }) => id === chosenId) ?? lastUsed;

  return (
    <Screen>
      <TabHeader title={strings.patterns.title}>
        {relationship && <PersonPicker relationship={relationship} onChange={setChosenId} />}
      </TabHeader>
      {relationship ? (
        <PatternsBody key={relationship.id} relationship={relationship} />
      ) : (
        <ScreenBody>
          <EmptyState
            icon="stats-chart"
            title={strings.patterns.noDiariesTitle}
            message={strings.patterns.noDiariesMessage}
            actionLabel={strings.relationships.add}
            onAction={() => navigation.navigate('RelationshipEdit')}
          />
        </ScreenBody>
      )}
    </Screen>
  );
}
