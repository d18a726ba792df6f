/** Creates accounts and diaries through the real API, for `npm run seed` and end-to-end tests. */
import { randomUUID } from 'node:crypto';

import { format, set, subDays } from 'date-fns';

const MAX_PUSH_ROW_COUNT = 500;

/** Signs up and returns `{ email, password, user, request, addDiary }`. */
export async function createApiAccount(apiUrl, { email, password }) {
  const headers = { 'Content-Type': 'application/json' };

  async function request(method, path, body) {
    const response = await fetch(apiUrl + path, { method, headers, body: JSON.stringify(body) });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : null;
  }

  /**
   * Each of `entries` is `{ text, daysAgo?, feeling?, dimension?, lifeArea?, kind? }`. One with a
   * dimension counts as classified. Returns the diary's `id` and `entryIds`.
   */
  async function addDiary({ name, role = 'partner', archived = false, entries = [] }) {
    const now = new Date().toISOString();
    const id = randomUUID();
    const relationship = {
      id,
      name,
      role,
      archived,
      deleted: false,
      createdAt: now,
      updatedAt: now,
    };
    await request('POST', '/sync/push', { relationships: [relationship], entries: [] });

    const rows = entries.map((entry, index) => buildEntryRow(entry, index, id));
    for (let start = 0; start < rows.length; start += MAX_PUSH_ROW_COUNT) {
      const batch = rows.slice(start, start + MAX_PUSH_ROW_COUNT);
      await request('POST', '/sync/push', { relationships: [], entries: batch });
    }
    return { id, entryIds: rows.map((row) => row.id) };
  }

  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const { token, user } = await request('POST', '/auth/signup', { email, password, timeZone });
  headers.Authorization = `Bearer ${token}`;
  return { email, password, user, request, addDiary };
}

function buildEntryRow({ daysAgo = 0, ...fields }, index, relationshipId) {
  const timeOfDay = { hours: 8 + ((index * 5) % 15), minutes: (index * 17) % 60 };
  const date = daysAgo === 0 ? new Date() : set(subDays(new Date(), daysAgo), timeOfDay);
  return {
    id: randomUUID(),
    relationshipId,
    occurredAt: format(date, "yyyy-MM-dd'T'HH:mm:ssxxx"),
    feeling: null,
    dimension: null,
    lifeArea: null,
    kind: null,
    classStatus: fields.dimension ? 'done' : 'pending',
    deleted: false,
    updatedAt: new Date().toISOString(),
    baseUpdatedAt: null,
    ...fields,
  };
}
