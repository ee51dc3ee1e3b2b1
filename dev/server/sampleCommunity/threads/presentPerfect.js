import { getTimeMinutesAgo } from '../times.js';

export const presentPerfectThread = {
  question: {
    author: 'sofia',
    time: getTimeMinutesAgo(95),
    subject: 'languages',
    title: 'When do I say “I have lost” instead of “I lost”?',
    body: 'Both happened in the past, and my keys are gone either way. My teacher says that one is “connected to the present”, but isn’t everything?',
    familiarWith: ['photography'],
  },
  hasAiReply: true,
  replies: [],
};
