import { foldCase, normalizeLine } from './text.js';

const RESERVED_NICKNAMES = [
  'AI guide',
  'AI 길잡이',
  'AI 가이드',
  'AI 向导',
  'Former member',
  '탈퇴한 회원',
  '已注销成员',
];

// Emoji such as ❤️ and 👩‍🔬 need a variation selector or a joiner to render.
const EMOJI_WITH_FORMATTING =
  /(\p{Extended_Pictographic}\p{Emoji_Modifier}?)\uFE0F?(?:\u200D(?=\p{Extended_Pictographic}))?/gu;
const INVISIBLE_CHARACTER =
  /[\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/u;

export function normalizeNickname(text) {
  return normalizeLine(text).replace(/\p{Zs}+/gu, ' ');
}

/** Returns the NFKC, case-folded form under which nicknames are unique. */
export function getNicknameKey(nickname) {
  const compatibilityForm = stripEmojiFormatting(nickname).normalize('NFKC');
  return normalizeNickname(foldCase(compatibilityForm));
}

export function hasInvisibleCharacters(nickname) {
  return INVISIBLE_CHARACTER.test(stripEmojiFormatting(nickname));
}

export function isReservedNickname(nickname) {
  return RESERVED_NICKNAMES.map(getKeyWithoutSpaces).includes(
    getKeyWithoutSpaces(nickname),
  );
}

function getKeyWithoutSpaces(nickname) {
  return getNicknameKey(nickname).replace(/ /g, '');
}

function stripEmojiFormatting(text) {
  return text.replace(EMOJI_WITH_FORMATTING, '$1');
}
