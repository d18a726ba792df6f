/** Half-typed text, kept in the vault so that it survives a restart. A draft is any JSON value. */
import { applyVaultChanges } from './vaultState';

export const selectDraft = (state, key) => state.vault.drafts[key];

export const setDraft = ({ key, value }) => applyVaultChanges({ drafts: { [key]: value } });

export const clearDraft = (key) => setDraft({ key, value: undefined });
