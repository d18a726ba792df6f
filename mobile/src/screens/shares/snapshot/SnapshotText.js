import { Text } from 'react-native';

import Typography from '../../../components/Typography';
import { strings } from '../../../i18n';

const PLACEHOLDERS = [...Object.values(strings.labels.role), 'hidden'].map((word) => `[${word}]`);
/** A bracketed word, a word with any apostrophes, or a number. */
const TOKEN = /(\[\p{L}+\]|[\p{L}][\p{L}\p{M}]*(?:['’]\p{L}[\p{L}\p{M}]*)*|\p{Nd}+)/u;

/** A text of a snapshot. With `onPressWord`, each word that is not a placeholder can be tapped. */
export default function SnapshotText({ text, onPressWord, ...typographyProps }) {
  const renderPart = (part, index) => {
    if (PLACEHOLDERS.includes(part)) {
      const { variant } = typographyProps;
      return (
        <Typography key={index} variant={variant} color="accent">
          {part}
        </Typography>
      );
    }
    // `split` puts the matches at the odd indexes.
    if (!onPressWord || index % 2 === 0) return part;
    return (
      <Text key={index} role="none" onPress={() => onPressWord(part.replace(/[[\]]/g, ''))}>
        {part}
      </Text>
    );
  };

  return <Typography {...typographyProps}>{text.split(TOKEN).map(renderPart)}</Typography>;
}
