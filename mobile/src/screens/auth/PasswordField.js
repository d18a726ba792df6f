import FormField from '../../components/FormField';
import { strings } from '../../i18n';
import getReturnKeyProps from './getReturnKeyProps';

/** A password field of `form`. `isNew` marks a password that she is choosing. */
export default function PasswordField({ form, name = 'password', label, isNew = false, nextName }) {
  return (
    <FormField
      isSecret
      control={form.control}
      name={name}
      label={label}
      hint={isNew ? strings.auth.newPasswordHint : undefined}
      icon="lock-closed-outline"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      {...getReturnKeyProps(form, nextName)}
    />
  );
}
