import { getTimeDaysAgo } from '../times.js';

export const resistanceThread = {
  question: {
    author: 'priya',
    time: getTimeDaysAgo(5, '17:00'),
    subject: 'biology',
    title: 'How do bacteria “learn” to resist antibiotics?',
    body: 'They have no brains, and the ones that meet the drug die. So who is doing the learning, and how does it get passed on?',
    familiarWith: ['gardening'],
  },
  hasAiReply: false,
  replies: [
    {
      author: 'jun',
      time: getTimeDaysAgo(5, '17:09'),
      analogyLead: 'mowing a lawn full of dandelions',
      body: 'Mow every week and, some summers later, your dandelions all flower close to the ground. None of them learned to duck. A few happened to be short already, the mower missed those, and they were the only ones left to seed the lawn.',
      pairs: [
        { idea: 'antibiotic', familiar: 'the mower' },
        { idea: 'random mutation', familiar: 'happening to be short' },
        { idea: 'resistant strain', familiar: 'a lawn of low dandelions' },
      ],
      analogyLimit:
        'Dandelions pass genes only to their offspring. Bacteria can also hand resistance to their neighbours, even of another species.',
      litBy: ['priya', 'theo', 'xiaoyu'],
    },
    {
      author: 'mina',
      time: getTimeDaysAgo(5, '19:00'),
      replyToIndex: 0,
      body: 'And the summers are very short. Some bacteria divide every twenty minutes, so a handful of survivors can reseed the whole lawn overnight.',
    },
    {
      author: 'priya',
      time: getTimeDaysAgo(5, '19:30'),
      replyToIndex: 0,
      body: 'So no single bacterium has to change. The population changes, because the drug decides who gets to have descendants.',
      litBy: ['jun'],
    },
  ],
};
