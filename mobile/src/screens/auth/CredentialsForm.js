import BrandMark from '../../components/BrandMark';
import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import ScreenHeader from '../../components/ScreenHeader';
import Typography from '../../components/Typography';
import { strings } from '../../i18n';
import EmailField from './EmailField';
import FormCard from './FormCard';
import PasswordField from './PasswordField';

/** The layout that sign-up and sign-in share. `form` comes from useSubmitForm; children end the card. */
export default function CredentialsForm({
  form,
  title,
  intro,
  submitLabel,
  isNewPassword,
  children,
}) {
  return (
    <Screen>
      <ScreenHeader />
      <ScreenBody>
        <BrandMark />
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
