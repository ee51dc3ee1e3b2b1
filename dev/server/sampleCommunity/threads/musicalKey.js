import { getTimeMinutesAgo } from '../times.js';

export const musicalKeyThread = {
  question: {
    author: 'omar',
    time: getTimeMinutesAgo(0),
    subject: 'arts',
    title: 'What does it mean for a song to be “in a key”?',
    body: 'C major and A minor use exactly the same white notes on the piano. So what makes a tune belong to one and not the other?',
    familiarWith: ['baking', 'hiking'],
  },
  hasAiReply: false,
  replies: [],
};
