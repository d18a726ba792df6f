import { screen } from '@testing-library/react-native';

import { press, renderSignedInApp } from '../../../../../dev/testing/renderApp';
import { selectDiaryEntries } from '../../../store/entries';
import { selectRelationships } from '../../../store/relationships';

jest.mock('../../../navigation/routes/reflectionRoutes', () => ({ Reflection: MockScreen }));
jest.mock('../../../navigation/routes/shareRoutes', () => ({ ShareBuilder: MockScreen }));

function MockScreen({ route }) {
  const { View } = require('react-native');
  return <View testID={route.name} params={route.params} />;
}

const findRouteParams = async (routeName) => (await screen.findByTestId(routeName)).props.params;

/** Returns the ids of the diary and of its entries, newest first. */
async function openPatternCard(entryCount) {
  const entries = Array.from({ length: entryCount }, (_, index) => ({
    text: `Moment ${index}`,
    daysAgo: index % 60,
    dimension: 'respect',
    kind: 'said',
  }));
  let state;
  await renderSignedInApp({
    diaries: [{ name: 'Daniel', entries }],
    prepare: (store) => (state = store.getState()),
  });
  await press('Patterns', 'tab');
  await press(/^Respect · said/);
  const relationshipId = selectRelationships(state)[0].id;
  const entryIds = selectDiaryEntries(state, relationshipId).map(({ id }) => id);
  return { relationshipId, entryIds };
}

test('Ask Wren starts from the newest entry, with a sentence about the pattern', async () => {
  const { relationshipId, entryIds } = await openPatternCard(3);
  await press('Ask Wren');
  expect(await findRouteParams('Reflection')).toEqual({
    relationshipId,
    entryId: entryIds[0],
    opener: 'I’ve logged “Respect · said” 3 times in 60 days. What do you notice?',
  });
});

test.each([
  [3, 'Share these'],
  [201, 'Share newest 200'],
])('with %i entries, "%s" passes on at most the newest 200', async (entryCount, label) => {
  const { relationshipId, entryIds } = await openPatternCard(entryCount);
  await press(label);
  expect(await findRouteParams('ShareBuilder')).toEqual({
    relationshipId,
    entryIds: entryIds.slice(0, 200),
  });
});
