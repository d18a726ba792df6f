import { StyleSheet } from 'react-native';

import BrandMark from '../../components/BrandMark';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ErrorNotice from '../../components/ErrorNotice';
import FormField from '../../components/FormField';
import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import ScreenHeader from '../../components/ScreenHeader';
import Typography from '../../components/Typography';
import { strings } from '../../i18n';
import { spacing } from '../../theme';

const text = strings.auth;

/** The layout that sign-up and sign-in share. `form` comes from useSubmitForm; children end the card. */
export default function CredentialsForm({
  form,
  title,
  intro,
  submitLabel,
  isNewPassword,
  children,
}) {
  const { control, setFocus, submit, submitError, isSubmitting } = form;
  return (
    <Screen>
      <ScreenHeader />
      <ScreenBody>
        <BrandMark />
        <Typography role="heading" variant="title">
          {title}
        </Typography>
        {intro && <Typography color="caption">{intro}</Typography>}
        <Card style={styles.card}>
          <FormField
            control={control}
            name="email"
            label={text.email}
            placeholder={text.emailPlaceholder}
            icon="mail-outline"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('password')}
          />
          <FormField
            isSecret
            control={control}
            name="password"
            label={text.password}
            hint={isNewPassword ? text.newPasswordHint : undefined}
            icon="lock-closed-outline"
            autoComplete={isNewPassword ? 'new-password' : 'current-password'}
            enterKeyHint="done"
            onSubmitEditing={submit}
          />
          <ErrorNotice error={submitError} onRetry={submit} />
          <Button label={submitLabel} isBusy={isSubmitting} onPress={submit} />
          {children}
        </Card>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, marginTop: spacing.sm },
});
