/** Lengths in Unicode code points, measured after normalization. */
export const TEXT_LIMITS = {
  analogyLead: { min: 0, max: 120 },
  analogyLimit: { min: 0, max: 300 },
  familiarTopic: { min: 1, max: 30 },
  nickname: { min: 2, max: 20 },
  pairSide: { min: 1, max: 60 },
  password: { min: 8, max: 128 },
  questionBody: { min: 20, max: 3000 },
  questionTitle: { min: 10, max: 120 },
  replyBody: { min: 10, max: 2000 },
  reportReason: { min: 1, max: 500 },
  searchQuery: { min: 0, max: 200 },
};

export const COUNT_LIMITS = {
  familiarTopics: 3,
  interests: 5,
  pairs: 8,
  questionPhotos: 3,
  replyPhotos: 2,
  socketSubscriptions: 20,
  threadLeads: 20,
};

export const PAGE_SIZES = { default: 20, max: 50 };

export const PHOTO_MAX_EDGE_PIXELS = 1600;

export const SIGN_IN_CODE_LENGTH = 6;
