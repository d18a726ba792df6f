import { strings } from '../../i18n';
import FormField from './FormField';
import getReturnKeyProps from './getReturnKeyProps';

/** The `email` field of `form`. */
export default function EmailField({ form, label = strings.auth.email, nextName }) {
  return (
    <FormField
      control={form.control}
      name="email"
      label={label}
      placeholder={strings.auth.emailPlaceholder}
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...getReturnKeyProps(form, nextName)}
    />
  );
}
