import { findTitle, FORMER_MEMBER, INITIAL_TITLE_ID } from '@lamplike/rules';
import { filterVisible } from './records.js';

/** Returns the giver of each lamp that `member` has received. */
function listLampGivers(member) {
  return member.replies.flatMap(reply => [...reply.litAtByGiver.keys()]);
}

export function presentMember(member) {
  if (member.isDeleted) {
    return FORMER_MEMBER;
  }
  const title = findTitle(member.displayedTitleId ?? INITIAL_TITLE_ID);
  return {
    id: member.id,
    nickname: member.profile.nickname,
    title: { id: title.id, name: title.name },
    isGuide: listLampGivers(member).length > 0,
  };
}

/** Returns null before onboarding. */
export function presentMe({ email, password, member }) {
  if (!member) {
    return null;
  }
  const givers = listLampGivers(member);
  const answers = filterVisible(member.replies).filter(
    reply => reply.question.author !== member,
  );
  return {
    ...presentMember(member),
    ...member.profile,
    email,
    hasPassword: password !== null,
    lampsReceived: givers.length,
    peopleHelped: new Set(givers).size,
    questionCount: filterVisible(member.questions).length,
    answerCount: answers.length,
    titles: member.titleIds.map(id => ({ ...findTitle(id), owned: true })),
    displayedTitleId: member.displayedTitleId,
    lumens: member.lumens,
    createdAt: member.createdAt,
    growthTitleId: INITIAL_TITLE_ID,
    hasProfileBonus: false,
    isModerator: false,
    isSuspended: false,
    blockedMemberIds: [],
    notify: { reply: true, lamp: true, title: true },
  };
}
