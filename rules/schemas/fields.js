import * as z from 'zod';
import { FIELD_ERROR_CODES } from '../errorCodes.js';
import { countCodePoints, hasLongCombiningSequence } from '../text.js';

const MAX_REPORTED_ISSUE_COUNT = 50;

// At most 18 digits, so that every valid id fits a PostgreSQL bigint.
export const idSchema = z.string().regex(/^[1-9]\d{0,17}$/, 'invalid');

export const stringSchema = z
  .string({
    error: issue => (issue.input === undefined ? 'required' : 'invalid'),
  })
  .refine(text => !hasLongCombiningSequence(text), {
    error: 'too_long',
    abort: true,
  });

/** Builds a string schema that normalizes first, then checks the length. */
export function createTextSchema(normalizeText, { min, max }) {
  return stringSchema
    .overwrite(normalizeText)
    .refine(text => min === 0 || text !== '', {
      error: 'required',
      abort: true,
    })
    .refine(text => countCodePoints(text) >= min, 'too_short')
    .refine(text => countCodePoints(text) <= max, 'too_long')
    .meta({ minLength: min, maxLength: max });
}

export function removeDuplicates(values) {
  return Array.from(new Set(values));
}

/** Maps each invalid field's path, such as `pairs.0.idea`, to its first code. */
export function getFieldErrors(zodError) {
  const fields = {};
  for (const { path, message } of zodError.issues.slice(
    0,
    MAX_REPORTED_ISSUE_COUNT,
  )) {
    if (path.length > 0) {
      fields[path.join('.')] ??= FIELD_ERROR_CODES.includes(message)
        ? message
        : 'invalid';
    }
  }
  return fields;
}
