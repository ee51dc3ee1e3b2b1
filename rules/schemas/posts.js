import * as z from 'zod';
import { stripLeadLabel } from '../lead.js';
import { COUNT_LIMITS, TEXT_LIMITS } from '../limits.js';
import { SUBJECTS } from '../subjects.js';
import { normalizeBody, normalizeLine, normalizeMultiline } from '../text.js';
import {
  createTextSchema,
  idSchema,
  removeDuplicates,
  stringSchema,
} from './fields.js';

export function normalizeLead(text) {
  return normalizeLine(stripLeadLabel(normalizeLine(text)));
}

/** Builds a text schema whose output is null for absent or blank input. */
function createOptionalTextSchema(normalizeText, limits) {
  return createTextSchema(normalizeText, limits)
    .nullish()
    .transform(text => text || null);
}

function createPhotoUrlsSchema(maxCount) {
  return z
    .array(stringSchema.overwrite(normalizeLine))
    .max(maxCount, 'too_many')
    .overwrite(removeDuplicates)
    .default([]);
}

export const subjectSchema = z.enum(SUBJECTS, {
  error: issue => (issue.input ? 'invalid' : 'required'),
});

const familiarTopicSchema = createTextSchema(
  normalizeLine,
  TEXT_LIMITS.familiarTopic,
);

export const questionSchema = z.object({
  title: createTextSchema(normalizeLine, TEXT_LIMITS.questionTitle),
  body: createTextSchema(normalizeBody, TEXT_LIMITS.questionBody),
  subject: subjectSchema,
  photoUrls: createPhotoUrlsSchema(COUNT_LIMITS.questionPhotos),
  familiarWith: z
    .array(familiarTopicSchema)
    .overwrite(removeDuplicates)
    .max(COUNT_LIMITS.familiarTopics, 'too_many')
    .default([]),
});

export const pairSchema = z.object({
  idea: createTextSchema(normalizeLine, TEXT_LIMITS.pairSide),
  familiar: createTextSchema(normalizeLine, TEXT_LIMITS.pairSide),
});

export const replySchema = z.object({
  body: createTextSchema(normalizeBody, TEXT_LIMITS.replyBody),
  analogyLead: createOptionalTextSchema(normalizeLead, TEXT_LIMITS.analogyLead),
  pairs: z.array(pairSchema).max(COUNT_LIMITS.pairs, 'too_many').default([]),
  analogyLimit: createOptionalTextSchema(
    normalizeMultiline,
    TEXT_LIMITS.analogyLimit,
  ),
  photoUrls: createPhotoUrlsSchema(COUNT_LIMITS.replyPhotos),
  replyToId: idSchema.nullable().default(null),
});

export const FEED_FILTERS = ['all', 'unanswered', 'subjects'];

export const searchQuerySchema = createTextSchema(
  normalizeLine,
  TEXT_LIMITS.searchQuery,
);
