import { useState } from 'react';
import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import FeelingFace from '../../components/entries/FeelingFace';
import FeelingSuggestion from '../../components/entries/FeelingSuggestion';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Typography from '../../components/Typography';
import { strings } from '../../i18n';
import { isCrisisEntry } from '../../utils/crisis';

/** An entry's text and feeling. A missing feeling takes one tap, unless it is a crisis entry. */
export default function EntryText({ entry }) {
  const [isFeelingOffered] = useState(() => !entry.feeling && !isCrisisEntry(entry));
  return (
    <>
      <Card>
        <Typography selectable variant="lead">
          {entry.text}
        </Typography>
        {entry.feeling && !isFeelingOffered && (
          <Row>
            <FeelingFace feeling={entry.feeling} />
            <Typography variant="captionStrong" color="caption" style={styles.feeling}>
              {strings.entries.felt(strings.labels.feeling[entry.feeling])}
            </Typography>
          </Row>
        )}
      </Card>
      {isFeelingOffered && (
        <RowGroup>
          <FeelingSuggestion entry={entry} />
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  feeling: { flex: 1 },
});
