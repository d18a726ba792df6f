import Button from '../../components/Button';
import Typography from '../../components/Typography';
import { strings } from '../../i18n';

export default function EndedFooter({ hasOpenReflection, onContinue }) {
  const text = strings.reflection;
  return (
    <>
      <Typography variant="caption" color="caption" isCentered>
        {text.ended}
      </Typography>
      <Button
        icon="sparkles"
        label={hasOpenReflection ? text.continueOpen : text.startNew}
        onPress={onContinue}
      />
    </>
  );
}
