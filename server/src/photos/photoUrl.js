const PHOTO_URL_PATTERN =
  /^\/photos\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;

export function formatPhotoUrl(photoId) {
  return `/photos/${photoId}`;
}

/** Returns the photo's id, or null if `photoUrl` is not a path that this server issues. */
export function parsePhotoId(photoUrl) {
  return PHOTO_URL_PATTERN.exec(photoUrl)?.[1] ?? null;
}
