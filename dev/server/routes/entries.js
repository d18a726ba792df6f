/** The fake classifier, which gives every entry `server.labels`. */
import HttpError from '../HttpError';

const CRISIS_PHRASES = /hit me|afraid for my safety/i;

export const isCrisisText = (text) => CRISIS_PHRASES.test(text);

function classifyEntry({ params, account, database, server }) {
  const entry = database.getRow(account, 'entries', params.id);
  if (!entry || entry.deleted) throw new HttpError(404, 'not_found');
  const row = {
    ...entry,
    ...(entry.classStatus !== 'userSet' && { ...server.labels, classStatus: 'done' }),
    isCrisis: isCrisisText(entry.text),
  };
  database.putRow(account, 'entries', row);
  const { dimension, lifeArea, kind, runnerUpLabels, isCrisis } = row;
  return { dimension, lifeArea, kind, runnerUpLabels, isCrisis };
}

export default [{ method: 'POST', path: '/entries/{id}/classify', handle: classifyEntry }];
