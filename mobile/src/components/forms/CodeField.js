import { z } from 'zod';

import { strings } from '../../i18n';
import FormField from './FormField';
import getReturnKeyProps from './getReturnKeyProps';

const text = strings.account.code;
const CODE_LENGTH = 8;

/** Spaces and hyphens from typing or pasting are dropped. */
export const codeSchema = z
  .string()
  .transform((code) => code.replace(/[\s-]/g, ''))
  .pipe(z.string().length(CODE_LENGTH, text.invalid(CODE_LENGTH)));

/** The `code` field of `form`, for a mailed code. */
export default function CodeField({ form, nextName }) {
  return (
    <FormField
      control={form.control}
      name="code"
      label={text.label}
      hint={text.hint}
      icon="keypad-outline"
      inputMode="numeric"
      autoComplete="one-time-code"
      {...getReturnKeyProps(form, nextName)}
    />
  );
}
