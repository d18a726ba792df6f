import { z } from 'zod';

import { strings } from '../i18n';

const MAX_ENTRY_LENGTH = 2000;
const MAX_NAME_LENGTH = 40;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 1024;

/** With the u flag, the surrogate range matches only unpaired halves. */
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

const countCodePoints = (text) => [...text].length;

function limitText(schema, maxLength) {
  return schema
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), strings.validation.brokenCharacter)
    .refine((text) => countCodePoints(text) <= maxLength, {
      error: ({ input }) =>
        strings.validation.tooLong(countCodePoints(input) - maxLength, maxLength),
    });
}

/** Trimmed text of at most `maxLength` code points. It may be empty unless `requiredMessage` is set. */
export function createTextSchema(maxLength, requiredMessage) {
  const trimmed = z.string().trim();
  return limitText(requiredMessage ? trimmed.min(1, requiredMessage) : trimmed, maxLength);
}

/** `occurredAt` is checked in WhenSheet; null stands for the moment of saving. */
export const entrySchema = z.object({
  text: createTextSchema(MAX_ENTRY_LENGTH, strings.validation.entryRequired),
  feeling: z.number().nullable(),
  occurredAt: z.string().nullable(),
});

export const occurredAtSchema = z
  .string()
  .refine((occurredAt) => Date.parse(occurredAt) <= Date.now(), strings.validation.futureTime);

export const relationshipSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH, strings.validation.nameRequired),
  role: z.string(),
});

export const emailSchema = z
  .string()
  .trim()
  .pipe(z.email({ pattern: /^[^\s@]+@[^\s@]+\.[^\s@]+$/, error: strings.validation.emailInvalid }));

export const passwordSchema = limitText(
  z.string().min(1, strings.validation.passwordRequired),
  MAX_PASSWORD_LENGTH,
);

export const newPasswordSchema = limitText(
  z.string().min(1, strings.validation.newPasswordRequired(MIN_PASSWORD_LENGTH)),
  MAX_PASSWORD_LENGTH,
).refine(
  (password) => countCodePoints(password) >= MIN_PASSWORD_LENGTH,
  strings.validation.passwordTooShort(MIN_PASSWORD_LENGTH),
);
