import {
  accountDeletionSchema,
  getNicknameKey,
  INITIAL_TITLE_ID,
  onboardingSchema,
} from '@lamplike/rules';
import { ApiError, createFieldError } from '../../../server/src/errors.js';
import { presentMe } from '../presentMembers.js';
import { addRecord, filterVisible } from '../records.js';
import { endAccountSessions } from '../sessions.js';

export const memberRoutes = [
  {
    method: 'post',
    path: '/me',
    access: 'account',
    body: onboardingSchema,
    status: 201,
    handle: onboardMember,
  },
  {
    method: 'get',
    path: '/me',
    handle: (context, { account }) => presentMe(account),
  },
  {
    method: 'delete',
    path: '/me',
    access: 'account',
    body: accountDeletionSchema,
    status: 204,
    handle: deleteAccount,
  },
];

function onboardMember(context, { account, body }) {
  if (account.member) {
    throw new ApiError('already_onboarded');
  }
  if (
    filterVisible(context.members).some(member =>
      hasNickname(member, body.nickname),
    )
  ) {
    throw new ApiError('nickname_taken', 'A member has this nickname.', {
      fields: { nickname: 'taken' },
    });
  }
  account.member = addRecord(context, context.members, {
    profile: body,
    lumens: 0,
    titleIds: [INITIAL_TITLE_ID],
    displayedTitleId: null,
    questions: [],
    replies: [],
  });
  return presentMe(account);
}

function deleteAccount(context, { account, viewer, body }) {
  if (viewer) {
    if (!hasNickname(viewer, body.nickname ?? '')) {
      throw createFieldError({
        nickname: body.nickname ? 'incorrect' : 'required',
      });
    }
    viewer.isDeleted = true;
    for (const post of [...viewer.questions, ...viewer.replies]) {
      post.content.photoUrls = [];
      post.isDeleted ||= body.eraseContent;
    }
  }
  context.accountsByEmail.delete(account.email);
  endAccountSessions(context, account);
}

function hasNickname(member, nickname) {
  return getNicknameKey(member.profile.nickname) === getNicknameKey(nickname);
}
