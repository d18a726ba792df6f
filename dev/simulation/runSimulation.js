/** A seeded run of several devices on one account, under network, server and storage faults. */
import { editEntry, selectOrphanedEntries } from '../../mobile/src/store/entries';
import { selectUnclassifiedEntries } from '../../mobile/src/store/entries/selectors';
import { saveRelationship } from '../../mobile/src/store/relationships';
import { signUp } from '../../mobile/src/store/session';
import { syncNow } from '../../mobile/src/store/sync';
import createDevice from './createDevice';
import createRandom from './createRandom';
import findViolations from './findViolations';
import * as userActions from './userActions';

const DAY_MS = 86_400_000;
const STEP_MS = 1000;
const MAX_SYNC_ROUND_COUNT = 200;

const FAULT_WEIGHTS = {
  none: 40,
  droppedRequest: 3,
  delayedRequest: 3,
  lostResponse: 4,
  repeatedRequest: 2,
  serverError: 2,
  unauthorized: 1,
};

const STEP_WEIGHTS = {
  advanceRequest: 200,
  deliverDelayedRequest: 6,
  requestSync: 15,
  toggleNetwork: 4,
  scheduleCrash: 6,
  addDiary: 3,
  renameDiary: 2,
  deleteDiary: 1,
  addEntry: 8,
  editText: 20,
  moveEntry: 4,
  correctLabels: 5,
  resolveConflict: 5,
  deleteEntry: 2,
};

const STEPS = {
  ...userActions,
  advanceRequest: ({ device, random }) => device.advanceRequest(random.pickWeighted(FAULT_WEIGHTS)),
  deliverDelayedRequest: ({ device }) => device.deliverDelayedRequest(),
  requestSync: ({ device }) => void device.dispatch(syncNow()).catch(() => {}),
  toggleNetwork: ({ device, random }) => device.network.setOnline(random.getInteger(0, 3) > 0),
  scheduleCrash: ({ device, random }) => device.crashAfterWrites(random.getInteger(0, 4)),
};

/** Sets the clock that a device's edits read, for the duration of `step`. */
async function runAtTime(time, step) {
  const { now } = Date;
  Date.now = () => time;
  try {
    await step();
  } finally {
    Date.now = now;
  }
}

/** Moves the entries of diaries that were deleted elsewhere, as the user is asked to. */
async function moveOrphanedEntries(dispatch, getState) {
  const orphans = selectOrphanedEntries(getState());
  if (orphans.length === 0) return;
  const relationshipId = await dispatch(saveRelationship({ name: 'Moved', role: 'other' }));
  for (const { id } of orphans) await dispatch(editEntry(id, { relationshipId }));
}

async function syncUntilStable(devices) {
  const getCursors = () => devices.map((device) => device.getState().vault.checkpoint.cursor);
  const isClassifying = (device) => selectUnclassifiedEntries(device.getState()).length > 0;
  for (let round = 0; round < MAX_SYNC_ROUND_COUNT; round += 1) {
    const previousCursors = getCursors().join();
    for (const device of devices) {
      await device.dispatch(syncNow());
      await device.dispatch(moveOrphanedEntries);
      await device.dispatch(syncNow());
    }
    if (previousCursors === getCursors().join() && !devices.some(isClassifying)) return;
  }
  throw new Error(`The devices were not stable after ${MAX_SYNC_ROUND_COUNT} rounds.`);
}

/**
 * `sendRequest` is an axios adapter for the server at `apiBaseUrl`, in memory or real, and `login`
 * is an `{email, password}` that is not yet signed up. Resolves to `{violations, history, states}`.
 */
export default async function runSimulation({ seed, deviceCount, stepCount, ...connection }) {
  const random = createRandom(seed);
  const history = userActions.createHistory();
  const startTime = Date.now();
  const devices = Array.from({ length: deviceCount }, () =>
    createDevice({ ...connection, clockOffsetMs: random.getInteger(-1, 1) * DAY_MS }),
  );
  for (const device of devices) await device.launch();
  try {
    await devices[0].dispatch(signUp(connection.login));
    for (const device of devices) await device.recover();
    await userActions.addDiary({ device: devices[0], history });

    for (let index = 0; index < stepCount; index += 1) {
      const device = random.pickItem(devices);
      const step = STEPS[random.pickWeighted(STEP_WEIGHTS)];
      const time = startTime + index * STEP_MS + device.clockOffsetMs;
      await runAtTime(time, () => step({ device, random, history }));
      await device.recover();
    }

    for (const device of devices) await device.endFaults();
    await syncUntilStable(devices);

    // A new device shows what the server holds.
    devices.push(createDevice({ ...connection, clockOffsetMs: 0 }));
    await devices.at(-1).launch();
    await devices.at(-1).endFaults();
    await devices.at(-1).dispatch(syncNow());
    const states = devices.map((device) => device.getState());
    return { violations: findViolations(states, history), history, states };
  } finally {
    for (const device of devices) device.kill();
  }
}
