import { ApiError } from '../errors.js';

export function assertIsAuthor(viewer, post) {
  if (post.authorId !== viewer.id) {
    throw new ApiError(
      'forbidden',
      `Member ${viewer.id} is not the author of post ${post.id}.`,
    );
  }
}

export function assertNotHidden(post) {
  if (post.visibility === 'hidden') {
    throw new ApiError(
      'content_hidden',
      `Post ${post.id} is hidden by moderation.`,
    );
  }
}
