import {
  COUNT_LIMITS,
  createExcerpt,
  normalizeBody,
  normalizeLead,
  normalizeLine,
  normalizeMultiline,
  pairSchema,
  replySchema,
} from '@lamplike/rules';
import * as z from 'zod';
import { createAttachedPhotos } from '@hooks/drafts/useDraftPhotos';

// A blank row becomes null first, so that the other rows' errors keep their index.
const pairRowSchema = z.preprocess(
  pair => (isBlankPair(pair) ? null : pair),
  pairSchema.nullable(),
);

export const replyFormSchema = replySchema.omit({ replyToId: true }).extend({
  pairs: z
    .array(pairRowSchema)
    .max(COUNT_LIMITS.pairs, 'too_many')
    .transform(pairs => pairs.filter(Boolean)),
});

export function createFormValues(editedReply) {
  return {
    analogyLead: editedReply?.analogyLead ?? '',
    body: editedReply?.body ?? '',
    pairs: editedReply?.pairs ?? [],
    analogyLimit: editedReply?.analogyLimit ?? '',
    photos: createAttachedPhotos(editedReply?.photoUrls ?? []),
  };
}

export function createQuote({ id, author, isAi, status, body }) {
  return { id, author, isAi, status, excerpt: createExcerpt(body) };
}

/** Normalizes form `values` as the server will, without requiring them to be valid. */
export function createPreviewContent(values) {
  return {
    analogyLead: normalizeLead(values.analogyLead),
    body: normalizeBody(values.body),
    pairs: values.pairs.filter(pair => !isBlankPair(pair)).map(normalizePair),
    analogyLimit: normalizeMultiline(values.analogyLimit),
    photoUrls: values.photos.map(photo => photo.url).filter(Boolean),
  };
}

function normalizePair({ idea, familiar }) {
  return { idea: normalizeLine(idea), familiar: normalizeLine(familiar) };
}

function isBlankPair({ idea, familiar }) {
  return normalizeLine(idea + familiar) === '';
}
