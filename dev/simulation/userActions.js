/**
 * What the simulated user does on one device. Each action records in `history` what was saved, and
 * what may have been replaced or deleted. An action that a crash interrupts may have applied.
 */
import * as entries from '../../mobile/src/store/entries';
import * as relationships from '../../mobile/src/store/relationships';

export const createHistory = () => ({
  textCount: 0,
  savedTexts: new Set(),
  discardedTexts: new Set(),
  entryIdsByText: new Map(),
  /** Pairs of `[entryId, relationshipId]`: every diary that an entry was ever put in. */
  memberships: [],
  possiblyDeletedIds: new Set(),
  deletedIds: new Set(),
  savedDiaryIds: new Set(),
  /** Each is `{id, kind, isSaved}`. */
  corrections: [],
});

const createText = (history) => `Text ${(history.textCount += 1)}`;

const pickDiary = ({ device, random }) =>
  random.pickItem(relationships.selectRelationships(device.getState()));

/** Picks by text, because ids are random and would make a seed unrepeatable. */
function pickEntry({ device, random }, predicate = () => true) {
  const state = device.getState();
  const candidates = relationships
    .selectRelationships(state)
    .flatMap(({ id }) => entries.selectDiaryEntries(state, id))
    .filter(predicate);
  return random.pickItem(candidates.sort((first, second) => first.text.localeCompare(second.text)));
}

async function deleteRow({ device, history }, row, createAction) {
  if (!row) return;
  history.possiblyDeletedIds.add(row.id);
  if (await device.dispatch(createAction(row.id))) history.deletedIds.add(row.id);
}

export async function addDiary({ device, history }) {
  const relationship = { name: createText(history), role: 'friend' };
  await device.dispatch(async (dispatch) => {
    history.savedDiaryIds.add(await dispatch(relationships.saveRelationship(relationship)));
  });
}

export async function renameDiary(context) {
  const diary = pickDiary(context);
  const name = createText(context.history);
  if (diary) await context.device.dispatch(relationships.saveRelationship({ id: diary.id, name }));
}

export const deleteDiary = (context) =>
  deleteRow(context, pickDiary(context), relationships.deleteRelationship);

export async function addEntry(context) {
  const { device, history } = context;
  const relationshipId = pickDiary(context)?.id;
  if (!relationshipId) return;
  const text = createText(history);
  await device.dispatch(async (dispatch) => {
    const id = await dispatch(entries.createEntry({ relationshipId, text }));
    history.savedTexts.add(text);
    history.entryIdsByText.set(text, id);
  });
  const entry = entries
    .selectDiaryEntries(device.getState(), relationshipId)
    .find((candidate) => candidate.text === text);
  if (entry) history.memberships.push([entry.id, relationshipId]);
}

export async function editText(context) {
  const { device, history } = context;
  const entry = pickEntry(context);
  if (!entry) return;
  const text = createText(history);
  history.discardedTexts.add(entry.text);
  history.entryIdsByText.set(text, entry.id);
  if (await device.dispatch(entries.editEntry(entry.id, { text }))) history.savedTexts.add(text);
}

export async function moveEntry(context) {
  const entry = pickEntry(context);
  if (!entry) return;
  const relationshipId = pickDiary(context).id;
  context.history.memberships.push([entry.id, relationshipId]);
  await context.device.dispatch(entries.editEntry(entry.id, { relationshipId }));
}

export async function correctLabels(context) {
  const entry = pickEntry(context);
  if (!entry) return;
  const kind = context.random.pickItem(['said', 'withheld']);
  const isSaved = await context.device.dispatch(entries.correctLabels(entry.id, { kind }));
  context.history.corrections.push({ id: entry.id, kind, isSaved });
}

export async function resolveConflict(context) {
  const entry = pickEntry(context, ({ conflictTexts }) => conflictTexts.length > 0);
  if (!entry) return;
  const texts = [entry.text, ...entry.conflictTexts];
  const keptText = context.random.pickItem(texts);
  for (const text of texts) if (text !== keptText) context.history.discardedTexts.add(text);
  await context.device.dispatch(entries.resolveConflict(entry.id, keptText));
}

export const deleteEntry = (context) => deleteRow(context, pickEntry(context), entries.deleteEntry);
