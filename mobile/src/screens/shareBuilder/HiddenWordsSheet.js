import { z } from 'zod';

import Button from '../../components/Button';
import FormField from '../../components/FormField';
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

/** Lists the hidden words, and takes a typed one as an accessible alternative to tapping. */
export default function HiddenWordsSheet({ onClose }) {
  const { hiddenWords, hideWord, showWord } = useHiddenWords();
  const form = useSubmitForm({
    schema,
    defaultValues: { word: '' },
    onSubmit: ({ word }) => {
      hideWord(word);
      form.reset();
    },
  });

  /** A word that is typed but not yet added is hidden too. */
  const closeSheet = () => {
    const { data } = schema.safeParse(form.getValues());
    if (data) hideWord(data.word);
    onClose();
  };

  return (
    <Sheet
      title={text.hiddenWordsTitle}
      subtitle={text.hiddenWordsSubtitle}
      onClose={closeSheet}
      footer={<Button label={strings.common.done} onPress={closeSheet} />}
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
