import { onboardingSchema } from '@lamplike/rules';
import { ACCESS } from '../http/access.js';
import { idParamsSchema } from '../http/input.js';
import { onboardMember } from './onboard.js';
import { getOwnProfile, getProfile } from './profile.js';
import { meResponse, profileResponse } from './responses.js';

export const memberRoutes = [
  {
    method: 'post',
    path: '/me',
    summary: 'Complete onboarding',
    access: ACCESS.account,
    body: onboardingSchema,
    status: 201,
    response: meResponse,
    handle: (services, { viewer, body }) =>
      onboardMember(services, viewer, body),
  },
  {
    method: 'get',
    path: '/me',
    summary: 'Get my profile and settings',
    access: ACCESS.member,
    response: meResponse,
    handle: ({ database }, { viewer }) => getOwnProfile(database, viewer.id),
  },
  {
    method: 'get',
    path: '/users/:id',
    summary: "Get a member's public profile",
    access: ACCESS.member,
    params: idParamsSchema,
    response: profileResponse,
    handle: ({ database }, { params }) => getProfile(database, params.id),
  },
];
