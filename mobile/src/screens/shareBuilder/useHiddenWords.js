import { useStore } from 'react-redux';

import { showInfoToast } from '../../components/toasts';
import { strings } from '../../i18n';
import { MAX_HIDDEN_WORD_COUNT, selectShareDraft } from '../../store/shares';
import useShareDraft from './useShareDraft';

export default function useHiddenWords() {
  const store = useStore();
  const { draft, updateDraft } = useShareDraft();
  // Read at call time, so that two taps before a render both count.
  const getHiddenWords = () => selectShareDraft(store.getState()).hiddenWords;

  const hideWord = (word) => {
    const hiddenWords = [...new Set([...getHiddenWords(), word])];
    if (hiddenWords.length > MAX_HIDDEN_WORD_COUNT) {
      showInfoToast(strings.shares.builder.hiddenWordLimit(MAX_HIDDEN_WORD_COUNT));
    } else {
      updateDraft({ hiddenWords });
    }
  };
  const showWord = (word) =>
    updateDraft({ hiddenWords: getHiddenWords().filter((hiddenWord) => hiddenWord !== word) });

  return { hiddenWords: draft.hiddenWords, hideWord, showWord };
}
