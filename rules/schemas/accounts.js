import * as z from 'zod';
import { DEFAULT_LANGUAGE, LANGUAGES } from '../languages.js';
import { COUNT_LIMITS, SIGN_IN_CODE_LENGTH, TEXT_LIMITS } from '../limits.js';
import {
  hasInvisibleCharacters,
  isReservedNickname,
  normalizeNickname,
} from '../nickname.js';
import { SUBJECTS } from '../subjects.js';
import { normalizeLine } from '../text.js';
import { createTextSchema, removeDuplicates, stringSchema } from './fields.js';

const EMAIL_MAX_LENGTH = 254;

// CJK keyboards produce full-width characters and 。, and a pasted address can
// contain invisible direction marks.
function normalizeEmail(text) {
  return normalizeLine(text.normalize('NFKC').replace(/\p{Cf}/gu, ''))
    .replace(/。/g, '.')
    .toLowerCase();
}

// The HTML pattern accepts a domain without a dot, and dots that SMTP rejects.
function hasValidDots(email) {
  const domain = email.split('@').pop();
  return domain.includes('.') && !/^\.|\.\.|\.@/.test(email);
}

function normalizeCode(text) {
  return text.normalize('NFKC').replace(/[\s\p{Cf}\p{Pd}]/gu, '');
}

// Passwords are not trimmed: their spaces are significant.
function normalizePassword(text) {
  return text.normalize('NFC');
}

function isIanaTimeZone(timeZone) {
  try {
    Intl.DateTimeFormat('en', { timeZone });
  } catch {
    return false;
  }
  // Node 22 accepts UTC offsets such as +09:00, which Node 20 cannot read.
  return /^[a-z]/i.test(timeZone);
}

const emailSchema = createTextSchema(normalizeEmail, {
  min: 1,
  max: EMAIL_MAX_LENGTH,
})
  .regex(z.regexes.html5Email, 'invalid_email')
  .refine(hasValidDots, 'invalid_email');

const newPasswordSchema = createTextSchema(
  normalizePassword,
  TEXT_LIMITS.password,
);

const existingPasswordSchema = createTextSchema(normalizePassword, {
  ...TEXT_LIMITS.password,
  min: 1,
});

const codeSchema = stringSchema
  .overwrite(normalizeCode)
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), 'invalid_code');

const nicknameSchema = createTextSchema(normalizeNickname, TEXT_LIMITS.nickname)
  .refine(nickname => !hasInvisibleCharacters(nickname), 'invisible_characters')
  .refine(nickname => !isReservedNickname(nickname), 'reserved');

const interestsSchema = z
  .array(z.enum(SUBJECTS))
  .overwrite(removeDuplicates)
  .max(COUNT_LIMITS.interests, 'too_many');

const timezoneSchema = stringSchema.refine(isIanaTimeZone, 'invalid');

export const languageSchema = z.enum(LANGUAGES);

export const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
});

export const signInSchema = z.object({
  email: emailSchema,
  password: existingPasswordSchema,
});

export const codeRequestSchema = z.object({
  email: emailSchema,
  language: languageSchema.optional(),
});

export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: codeSchema,
});

export const passwordChangeSchema = z.object({
  password: newPasswordSchema,
  currentPassword: existingPasswordSchema.optional(),
});

export const profileSchema = z.object({
  nickname: nicknameSchema,
  interests: interestsSchema.default([]),
});

export const onboardingSchema = profileSchema.extend({
  timezone: timezoneSchema,
  language: languageSchema.default(DEFAULT_LANGUAGE),
});

export const profileUpdateSchema = z
  .object({
    nickname: nicknameSchema,
    interests: interestsSchema,
    timezone: timezoneSchema,
    language: languageSchema,
    notify: z
      .object({ reply: z.boolean(), lamp: z.boolean(), title: z.boolean() })
      .partial(),
  })
  .partial();

export const accountDeletionSchema = z.object({
  nickname: stringSchema.overwrite(normalizeNickname).optional(),
  eraseContent: z.boolean().default(false),
});
