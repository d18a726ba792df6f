import { showToast } from '../../components/ToastHost';
import { strings } from '../../i18n';
import { MAX_HIDDEN_WORD_COUNT } from '../../store/shares';
import useShareDraft from './useShareDraft';

export default function useHiddenWords() {
  const { draft, updateDraft } = useShareDraft();
  const { hiddenWords } = draft;

  const hideWord = (word) => {
    if (hiddenWords.length >= MAX_HIDDEN_WORD_COUNT) {
      showToast(strings.shares.builder.hiddenWordLimit(MAX_HIDDEN_WORD_COUNT));
    } else {
      updateDraft({ hiddenWords: [...new Set([...hiddenWords, word])] });
    }
  };
  const showWord = (word) =>
    updateDraft({ hiddenWords: hiddenWords.filter((hiddenWord) => hiddenWord !== word) });

  return { hiddenWords, hideWord, showWord };
}
