/** Renders the whole app on fake services and the in-memory server, for screen tests. */
import { fireEvent, render, screen } from '@testing-library/react-native';
import App from '@tuckleaf/mobile/App';
import createAppStore from '@tuckleaf/mobile/src/store/createAppStore';
import { correctLabels, createEntry } from '@tuckleaf/mobile/src/store/entries';
import { saveRelationship } from '@tuckleaf/mobile/src/store/relationships';
import { signUp } from '@tuckleaf/mobile/src/store/session';
import { syncNow } from '@tuckleaf/mobile/src/store/sync';
import { formatOccurredAt } from '@tuckleaf/mobile/src/utils/localDate';
import { subDays } from 'date-fns';

import createScreenServices from './createScreenServices';

export const CREDENTIALS = { email: 'maya@example.com', password: 'quiet morning tea' };

async function addDiary(store, { name, role = 'partner', archived = false, entries = [] }) {
  const relationshipId = await store.dispatch(saveRelationship({ name, role, archived }));
  for (const { text, daysAgo = 0, feeling, ...labels } of entries) {
    const occurredAt = formatOccurredAt(subDays(new Date(), daysAgo));
    const entryId = await store.dispatch(
      createEntry({ relationshipId, text, occurredAt, feeling }),
    );
    if (labels.dimension) await store.dispatch(correctLabels(entryId, labels));
  }
}

/**
 * Returns the services of a signed-in phone whose vault and server hold `diaries`, in the format of
 * seed/sampleDiaries.mjs. `prepare(store, services)` may add more. Other options replace services.
 */
export async function createSignedInServices({ diaries = [], prepare, ...overrides } = {}) {
  const services = createScreenServices(overrides);
  const { store, stop } = createAppStore(services);
  await store.dispatch(signUp(CREDENTIALS));
  for (const diary of diaries) await addDiary(store, diary);
  await store.dispatch(syncNow());
  await prepare?.(store, services);
  await stop();
  return services;
}

export function renderApp(services = createScreenServices()) {
  render(<App services={services} />);
  return services;
}

/** Renders a signed-in app, waits for its home screen, and returns its services. */
export async function renderSignedInApp(options) {
  const services = renderApp(await createSignedInServices(options));
  await screen.findByRole('heading', { name: 'Diaries' });
  return services;
}

/** Presses the control with this accessible name, once it is on the screen. */
export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

/** Replaces the text of the field with this label. */
export async function typeInto(label, text) {
  const matches = await screen.findAllByLabelText(label);
  fireEvent.changeText(
    matches.find(({ type }) => type === 'TextInput'),
    text,
  );
}
