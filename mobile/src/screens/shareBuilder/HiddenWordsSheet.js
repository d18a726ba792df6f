import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';

import Button from '../../components/Button';
import FormField from '../../components/forms/FormField';
import IconButton from '../../components/IconButton';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import Sheet from '../../components/Sheet';
import useSubmitForm from '../../hooks/useSubmitForm';
import { strings } from '../../i18n';
import { createTextSchema } from '../../utils/validation';
import useHiddenWords from './useHiddenWords';

const text = strings.shares.builder;
const MAX_TYPED_WORD_LENGTH = 100;
const schema = z.object({ word: createTextSchema(MAX_TYPED_WORD_LENGTH, text.wordRequired) });

/** Each word is hidden separately, so that "Mina Patel" also hides "Mina" on its own. */
const splitWords = (typedText) => typedText.split(/[\s,;]+/).filter(Boolean);

/** Lists the hidden words, and takes a typed one as an accessible alternative to tapping. */
export default function HiddenWordsSheet({ onClose }) {
  const { hiddenWords, hideWord, showWord } = useHiddenWords();
  const hideTypedWords = (typedText) => splitWords(typedText).forEach((word) => hideWord(word));
  const form = useSubmitForm({
    schema,
    defaultValues: { word: '' },
    onSubmit: ({ word }) => {
      hideTypedWords(word);
      form.reset();
    },
  });

  // A word that is typed but not added is hidden on unmount, which Android's back button also causes.
  const hidePendingWords = useEffectEvent(() => hideTypedWords(form.getValues('word')));
  useEffect(() => () => hidePendingWords(), []);

  return (
    <Sheet
      title={text.hiddenWordsTitle}
      subtitle={text.hiddenWordsSubtitle}
      onClose={onClose}
      footer={<Button label={strings.common.done} onPress={() => onClose()} />}
    >
      <FormField
        control={form.control}
        name="word"
        label={text.wordToHide}
        autoCapitalize="none"
        autoCorrect={false}
        submitBehavior="submit"
        onSubmitEditing={form.submit}
        trailing={
          <IconButton
            isPlain
            icon="add"
            color="accent"
            label={text.hideWord}
            onPress={form.submit}
          />
        }
      />
      <Row isWrapping>
        {hiddenWords.map((word) => (
          <Pill
            key={word}
            isSelected
            icon="close"
            label={word}
            aria-label={text.showWord(word)}
            onPress={() => showWord(word)}
          />
        ))}
      </Row>
    </Sheet>
  );
}
