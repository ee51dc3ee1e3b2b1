/** The API's text for a deleted post. The app shows its own translation. */
export const DELETED_TEXT = '[deleted]';

/** The API's author for a post whose account was deleted. */
export const FORMER_MEMBER = {
  id: null,
  nickname: 'Former member',
  title: null,
  isGuide: false,
};
