const ENGLISH_LABEL = /it(?:['’‘`´]?s|\s+is)\s+like(?:[\s…:,]|\.{2,}|$)+/;
const KOREAN_LABEL = /(?:비유하자면|마치)(?:[\s…:,]|\.{2,}|$)+/;
const CHINESE_LABEL = /[这它]?(?:就好?像是?|就好比)(?:[\s…:：,，]|\.{2,})*/;
const LEADING_LABELS = new RegExp(
  `^(?:${ENGLISH_LABEL.source}|${KOREAN_LABEL.source}|${CHINESE_LABEL.source})+`,
  'i',
);

/** Removes a typed "It's like" from a lead, since the card shows that label. */
export function stripLeadLabel(lead) {
  return lead.replace(LEADING_LABELS, '');
}
