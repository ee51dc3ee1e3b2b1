import {
  accountDeletionSchema,
  idSchema,
  onboardingSchema,
  profileUpdateSchema,
} from '@lamplike/rules';
import * as z from 'zod';
import { pageQuerySchema } from '../database/pagination.js';
import { ACCESS } from '../http/access.js';
import { idParamsSchema } from '../http/input.js';
import { createPageResponse } from '../http/responses.js';
import { blockMember, listBlockedMembers, unblockMember } from './blocks.js';
import { deleteAccount } from './deletion/deleteAccount.js';
import { onboardMember } from './onboard.js';
import { getOwnProfile, getProfile } from './profile.js';
import { memberResponse, meResponse, profileResponse } from './responses.js';
import { updateProfile } from './update.js';

const blockParamsSchema = z.object({ userId: idSchema });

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
    method: 'patch',
    path: '/me',
    summary: 'Change my profile and settings',
    access: ACCESS.member,
    body: profileUpdateSchema,
    response: meResponse,
    handle: (services, { viewer, body }) =>
      updateProfile(services, viewer, body),
  },
  {
    method: 'delete',
    path: '/me',
    summary: 'Delete my account',
    access: ACCESS.account,
    body: accountDeletionSchema,
    status: 204,
    handle: (services, { viewer, body }) =>
      deleteAccount(services, viewer, body),
  },
  {
    method: 'get',
    path: '/me/blocks',
    summary: 'List the members that I have blocked',
    access: ACCESS.member,
    query: pageQuerySchema,
    response: createPageResponse(memberResponse),
    handle: (services, { viewer, query }) =>
      listBlockedMembers(services, viewer, query),
  },
  {
    method: 'put',
    path: '/me/blocks/:userId',
    summary: 'Block a member',
    access: ACCESS.member,
    params: blockParamsSchema,
    status: 204,
    handle: (services, { viewer, params }) =>
      blockMember(services, viewer, params.userId),
  },
  {
    method: 'delete',
    path: '/me/blocks/:userId',
    summary: 'Unblock a member',
    access: ACCESS.member,
    params: blockParamsSchema,
    status: 204,
    handle: (services, { viewer, params }) =>
      unblockMember(services, viewer, params.userId),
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
