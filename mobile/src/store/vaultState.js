/**
 * The part of the state that the vault stores. The reducer is written by hand because Immer would
 * walk and freeze every loaded row.
 */
import { createAction } from '@reduxjs/toolkit';

import { createTable, putRows } from './tables/table';

export const START_CURSOR = '0';
export const SERVER_TABLE_NAMES = ['sessions', 'messages', 'shares', 'responses'];

// The vault writes in this order: a parent before its children, and the checkpoint last, so that a
// stored cursor never covers a row that is not stored.
export const TABLE_NAMES = ['relationships', 'entries', ...SERVER_TABLE_NAMES];
export const DOCUMENT_NAMES = ['user', 'drafts', 'preferences', 'checkpoint'];

export function createVaultState() {
  return {
    ...Object.fromEntries(TABLE_NAMES.map((name) => [name, createTable()])),
    user: {},
    drafts: {},
    preferences: {},
    checkpoint: { cursor: START_CURSOR, epoch: null, lastSyncedAt: null },
  };
}

/** Replaces whole tables and documents, by name. */
export const replaceVaultValues = createAction('vault/replaceValues');

/** Takes, by name, the rows to put in a table or the fields to merge into a document. */
export const applyVaultChanges = createAction('vault/applyChanges');

function mergeFields(document, fields) {
  const isUnchanged = ([key, value]) => JSON.stringify(document[key]) === JSON.stringify(value);
  if (Object.entries(fields).every(isUnchanged)) return document;
  const pairs = Object.entries({ ...document, ...fields });
  return Object.fromEntries(pairs.filter(([, value]) => value !== undefined));
}

function applyChanges(state, changes) {
  let nextState = state;
  for (const [name, change] of Object.entries(changes)) {
    const applyChange = TABLE_NAMES.includes(name) ? putRows : mergeFields;
    const value = applyChange(state[name], change);
    if (value !== state[name]) nextState = { ...nextState, [name]: value };
  }
  return nextState;
}

export default function vaultReducer(state = createVaultState(), action) {
  if (replaceVaultValues.match(action)) return { ...state, ...action.payload };
  if (applyVaultChanges.match(action)) return applyChanges(state, action.payload);
  return state;
}
