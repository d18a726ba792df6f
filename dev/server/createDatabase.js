/** The in-memory server's accounts, tokens and rows. */
import { v4 as createUuid } from 'uuid';

import { TABLE_NAMES } from '../../mobile/src/store/vaultState';

export default function createDatabase(onChange) {
  const database = {
    epoch: createUuid(),
    accountsByEmail: new Map(),
    /** Each value is `{id, account}`. */
    signInsByToken: new Map(),
    /** Includes revoked tokens, which still name their account, as a signed token does. */
    accountsByToken: new Map(),

    /** An account has one Map per table, from id to `{row, sequence, writerId}`. */
    createAccount({ email, password, timeZone }) {
      const now = new Date().toISOString();
      const user = {
        id: createUuid(),
        email,
        isEmailConfirmed: false,
        createdAt: now,
        tier: 'free',
        sessionsThisMonth: 0,
        monthStart: `${now.slice(0, 7)}-01`,
        appLock: false,
        timeZone,
      };
      const tables = Object.fromEntries(TABLE_NAMES.map((name) => [name, new Map()]));
      const account = {
        user,
        password,
        tables,
        sequence: 0,
        appliedVersions: new Set(),
        isDeleted: false,
      };
      database.accountsByEmail.set(email, account);
      return account;
    },

    createToken(account) {
      const token = createUuid();
      database.signInsByToken.set(token, { id: createUuid(), account });
      database.accountsByToken.set(token, account);
      return token;
    },

    getRow: (account, tableName, id) => account.tables[tableName].get(id)?.row,

    listLiveRows: (account, tableName) =>
      [...account.tables[tableName].values()].map(({ row }) => row).filter((row) => !row.deleted),

    /** Stores `row` at the account's next cursor position, and notifies its live connections. */
    putRow(account, tableName, row, writerId = account.tables[tableName].get(row.id)?.writerId) {
      account.sequence += 1;
      account.tables[tableName].set(row.id, { row, sequence: account.sequence, writerId });
      onChange(account);
    },

    createBackup: () => structuredClone(database.accountsByEmail),

    /** Restores `backup`, then changes the epoch and revokes every token, as an operator does. */
    restoreBackup(backup) {
      database.accountsByEmail = structuredClone(backup);
      database.signInsByToken.clear();
      database.epoch = createUuid();
    },
  };
  return database;
}
