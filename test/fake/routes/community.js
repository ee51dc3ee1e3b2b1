// These routes validate and refuse like the server's, without its Weekly,
// reward and moderation logic.
import { findTitle, reportSchema } from '@lamplike/rules';
import { getCalendar } from '../../../server/src/calendar.js';
import { ApiError, createNotFoundError } from '../../../server/src/errors.js';
import { presentMe } from '../presentMembers.js';
import { getMember, getQuestion, getReply } from '../records.js';

const GETTER_BY_TARGET_TYPE = {
  question: getQuestion,
  reply: getReply,
  user: getMember,
};

export const communityRoutes = [
  { method: 'get', path: '/weekly', handle: getEmptyWeek },
  { method: 'post', path: '/titles/:id/buy', handle: buyTitle },
  { method: 'post', path: '/titles/:id/equip', handle: equipTitle },
  {
    method: 'post',
    path: '/reports',
    body: reportSchema,
    status: 201,
    handle: acceptReport,
  },
];

function getEmptyWeek({ clock }, { viewer }) {
  const { startsAt, endsAt } = getCalendar(
    viewer.profile.timezone,
    clock.now(),
  ).week;
  return { startsAt, endsAt, litTheMost: [], reliableGuides: [] };
}

function buyTitle(context, { account, viewer, params }) {
  const { id, priceLumens } = getTitle(params.id);
  if (viewer.titleIds.includes(id)) {
    throw new ApiError('title_already_owned');
  }
  if (priceLumens === null) {
    throw new ApiError('title_not_for_sale');
  }
  if (viewer.lumens < priceLumens) {
    throw new ApiError('insufficient_lumens');
  }
  viewer.lumens -= priceLumens;
  viewer.titleIds.push(id);
  return presentMe(account);
}

function equipTitle(context, { account, viewer, params }) {
  const { id } = getTitle(params.id);
  if (!viewer.titleIds.includes(id)) {
    throw new ApiError('title_not_owned');
  }
  viewer.displayedTitleId = id;
  return presentMe(account);
}

function getTitle(id) {
  const title = findTitle(id);
  if (!title) {
    throw createNotFoundError('title', id);
  }
  return title;
}

function acceptReport(context, { body }) {
  const { targetType, targetId } = body;
  const target = GETTER_BY_TARGET_TYPE[targetType](context, targetId);
  return { targetType, targetId: target.id };
}
