/** HTTP status of each `error.code`. The app has a translation for each key. */
export const ERROR_STATUS_BY_CODE = {
  invalid_request: 400,
  photo_corrupt: 400,
  photo_empty: 400,
  photo_unsupported_format: 400,

  unauthenticated: 401,
  wrong_code: 401,
  wrong_credentials: 401,

  ai_reply_lamp: 403,
  content_hidden: 403,
  edit_window_closed: 403,
  forbidden: 403,
  onboarding_required: 403,
  own_reply_lamp: 403,
  question_closed: 403,
  suspended: 403,
  title_not_for_sale: 403,
  title_not_owned: 403,
  unlight_window_closed: 403,
  wrong_password: 403,

  not_found: 404,

  already_onboarded: 409,
  already_posted: 409,
  email_taken: 409,
  insufficient_lumens: 409,
  nickname_taken: 409,
  title_already_owned: 409,

  payload_too_large: 413,
  photo_too_large: 413,

  rate_limited: 429,

  internal_error: 500,

  database_unavailable: 503,
  mail_unavailable: 503,
};

/** The values of `error.fields`, which are also the schemas' issue messages. */
export const FIELD_ERROR_CODES = [
  'incorrect',
  'invalid',
  'invalid_code',
  'invalid_email',
  'invisible_characters',
  'required',
  'reserved',
  'taken',
  'too_long',
  'too_many',
  'too_short',
  'unavailable',
];
