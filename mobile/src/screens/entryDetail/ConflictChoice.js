import Button from '../../components/Button';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import Typography from '../../components/Typography';
import useRunAction from '../../hooks/useRunAction';
import { strings } from '../../i18n';
import { resolveConflict } from '../../store/entries';

/** Shows every version of an entry that two devices edited, until the user keeps one. */
export default function ConflictChoice({ entry }) {
  const runAction = useRunAction();
  const versions = [...new Set([entry.text, ...entry.conflictTexts])];
  return (
    <>
      <Notice icon="copy" message={strings.entries.conflictMessage} />
      {versions.map((text) => (
        <Card key={text}>
          <Typography selectable variant="entry">
            {text}
          </Typography>
          <Button
            variant="secondary"
            label={strings.entries.keepVersion}
            onPress={() => runAction(resolveConflict(entry.id, text))}
          />
        </Card>
      ))}
    </>
  );
}
