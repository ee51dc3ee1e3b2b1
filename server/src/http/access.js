import { authenticateToken } from '../auth/sessions.js';
import { ApiError } from '../errors.js';

/** Each level includes the requirements of the ones before it. */
export const ACCESS = {
  public: 0,
  account: 1, // has a valid token
  member: 2, // has completed onboarding
  writer: 3, // is not suspended
  moderator: 4,
};

/** Returns the viewer that `token` belongs to, or throws if it lacks `access`. */
export async function authorizeToken(services, token, access) {
  const viewer = token && (await authenticateToken(services, token));
  if (!viewer) {
    throw new ApiError(
      'unauthenticated',
      'The bearer token is missing, unknown or expired.',
    );
  }
  if (access >= ACCESS.member && viewer.id === null) {
    throw new ApiError(
      'onboarding_required',
      'The account has no profile. Call POST /me first.',
    );
  }
  if (access >= ACCESS.moderator && !viewer.isModerator) {
    throw new ApiError('forbidden', 'This route requires the moderator role.');
  }
  if (access >= ACCESS.writer && viewer.isSuspended) {
    throw new ApiError(
      'suspended',
      `Member ${viewer.id} is suspended and cannot write.`,
    );
  }
  return viewer;
}

export function getBearerToken(request) {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}
