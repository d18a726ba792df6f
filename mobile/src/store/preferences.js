/** Settings of one account on this phone. They are kept in the vault and never synced. */
import { applyVaultChanges } from './vaultState';

export const selectPreference = (state, key) => state.vault.preferences[key];

export const setPreference = ({ key, value }) =>
  applyVaultChanges({ preferences: { [key]: value } });
