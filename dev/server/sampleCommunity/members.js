export const SAMPLE_PASSWORD = 'lamplike-dev';

/** Fictional members, keyed by the local part of their address. */
export const SAMPLE_MEMBERS = {
  jun: { nickname: 'Jun', interests: ['physics', 'philosophy', 'biology'] },
  mina: { nickname: 'Mina', interests: ['math', 'physics', 'chemistry'] },
  priya: { nickname: 'Priya', interests: ['economics', 'biology'] },
  omar: { nickname: 'Omar', interests: ['computing', 'chemistry', 'arts'] },
  sofia: { nickname: 'Sofía', interests: ['computing', 'earth', 'languages'] },
  theo: { nickname: 'Theo', interests: ['history', 'economics'] },
  jiwoo: { nickname: '지우', interests: ['math'], language: 'ko' },
  xiaoyu: { nickname: '小雨', interests: ['biology'], language: 'zh' },
};

export function getSampleEmail(memberKey) {
  return `${memberKey}@example.org`;
}

export function describeTestLogins() {
  return `Test logins (password: ${SAMPLE_PASSWORD})
  ${getSampleEmail('jun')}    a learner
  ${getSampleEmail('mina')}   a guide with enough lumens for a title
  ${getSampleEmail('priya')}  a moderator`;
}
