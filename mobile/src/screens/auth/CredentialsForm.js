import BrandMark from '../../components/BrandMark';
import EmailField from '../../components/forms/EmailField';
import FormCard from '../../components/forms/FormCard';
import PasswordField from '../../components/forms/PasswordField';
import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import ScreenHeader from '../../components/ScreenHeader';
import Typography from '../../components/Typography';
import useIsNarrow from '../../hooks/useIsNarrow';
import { strings } from '../../i18n';

/** The layout that sign-up and sign-in share. `form` comes from useSubmitForm; children end the card. */
export default function CredentialsForm({
  form,
  title,
  intro,
  submitLabel,
  isNewPassword,
  children,
}) {
  const isNarrow = useIsNarrow();
  return (
    <Screen>
      <ScreenHeader />
      <ScreenBody>
        {!isNarrow && <BrandMark />}
        <Typography role="heading" variant="title">
          {title}
        </Typography>
        {intro && <Typography color="caption">{intro}</Typography>}
        <FormCard form={form} submitLabel={submitLabel} footer={children}>
          <EmailField form={form} nextName="password" />
          <PasswordField form={form} label={strings.auth.password} isNew={isNewPassword} />
        </FormCard>
      </ScreenBody>
    </Screen>
  );
}
