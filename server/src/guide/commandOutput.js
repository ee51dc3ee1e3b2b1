import { countWords, REQUESTED_WORD_COUNT } from './wordCount.js';

const MAX_PRINTED_RESPONSE_LENGTH = 4000;

export function formatCard({
  analogyLead,
  body,
  pairs,
  analogyLimit,
  invitation,
}) {
  const pairLines = pairs.map(
    ({ idea, familiar }) => `  ${idea} ↔ ${familiar}`,
  );
  const sections = [
    analogyLead && `It's like: ${analogyLead}`,
    body,
    pairs.length > 0 && ['What stands for what:', ...pairLines].join('\n'),
    analogyLimit && `Where it stops working: ${analogyLimit}`,
    invitation,
  ];
  return sections.filter(Boolean).join('\n\n');
}

export function formatResult({ card, error, durationMs }) {
  if (error) {
    return `Rejected (${error.code}): ${error.message}`;
  }
  const missingParts = listMissingParts(card);
  const parts =
    missingParts.length > 0
      ? `without ${missingParts.join(', ')}`
      : 'every part';
  const seconds = (durationMs / 1000).toFixed(1);
  return `Usable: ${countWords(card.body)} words; ${parts}; ${seconds} s`;
}

export function formatRejection(result) {
  const responseText = result.responseText?.slice(
    0,
    MAX_PRINTED_RESPONSE_LENGTH,
  );
  return `${formatResult(result)}\nResponse: ${responseText || '(none)'}`;
}

export function formatTotals(results) {
  const { min, max } = REQUESTED_WORD_COUNT;
  const cards = results.map(result => result.card).filter(Boolean);
  const inRangeCount = cards
    .map(card => countWords(card.body))
    .filter(wordCount => wordCount >= min && wordCount <= max).length;
  const completeCount = cards.filter(
    card => listMissingParts(card).length === 0,
  ).length;
  return `${cards.length} of ${results.length} usable, ${inRangeCount} within ${min} to ${max} words, ${completeCount} with every part`;
}

function listMissingParts(card) {
  const valuesByPart = {
    lead: card.analogyLead,
    pairs: card.pairs[0],
    limit: card.analogyLimit,
    invitation: card.invitation,
  };
  return Object.keys(valuesByPart).filter(part => !valuesByPart[part]);
}
