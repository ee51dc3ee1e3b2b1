/** Returns the nickname of `member`, or the translated "Former member". */
export function getMemberName(member, t) {
  return member?.id ? member.nickname : t('thread:member.former');
}
