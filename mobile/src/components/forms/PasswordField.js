import { strings } from '../../i18n';
import FormField from './FormField';
import getReturnKeyProps from './getReturnKeyProps';

/**
 * A password field of `form`. `isNew` marks a password being chosen. Autofill is off,
 * because a saved password would open the diary to anyone who knows the phone's passcode.
 */
export default function PasswordField({ form, name = 'password', label, isNew = false, nextName }) {
  return (
    <FormField
      isSecret
      control={form.control}
      name={name}
      label={label}
      hint={isNew ? strings.auth.newPasswordHint : undefined}
      icon="lock-closed-outline"
      autoComplete="off"
      importantForAutofill="no"
      {...getReturnKeyProps(form, nextName)}
    />
  );
}
