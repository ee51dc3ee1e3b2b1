/** Returns the public shape of a member from createMember who has no lamps. */
export function buildExpectedMember({ id, nickname }) {
  return {
    id,
    nickname,
    title: { id: 'guide-seed', name: 'Guide Seed' },
    isGuide: false,
  };
}
