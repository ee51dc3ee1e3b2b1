import { getTimeDaysAgo } from '../times.js';

export const moleThread = {
  question: {
    author: 'omar',
    time: getTimeDaysAgo(9, '15:00'),
    subject: 'chemistry',
    title: 'Is a mole a weight, or a number, or what?',
    body: 'A mole of carbon is 12 g, but a mole of water is 18 g. How can the same unit be two different amounts? And why not simply use grams?',
    familiarWith: ['baking'],
  },
  hasAiReply: true,
  replies: [
    {
      author: 'mina',
      time: getTimeDaysAgo(9, '15:45'),
      analogyLead: 'a dozen, only much bigger',
      body: 'A dozen eggs and a dozen watermelons are the same number and very different weights. A mole is a counting word too, for about 6.02 × 10²³ of something.\n\nChemists count because reactions go by pieces. A sandwich biscuit takes two wafers and one blob of cream, not two grams and one gram.',
      pairs: [
        { idea: 'mole', familiar: 'a dozen' },
        { idea: 'molar mass', familiar: 'the weight of one dozen' },
        { idea: 'balanced equation', familiar: 'a recipe in pieces' },
      ],
      analogyLimit:
        'You can count eggs one by one. Atoms are too small and too many, so in the lab you count them by weighing.',
      litBy: ['omar', 'xiaoyu'],
    },
    {
      author: 'omar',
      time: getTimeDaysAgo(8, '09:20'),
      replyToIndex: 0,
      body: 'So the recipe is written in pieces, my scale reads in grams, and molar mass translates between them. Why such an odd number, though?',
    },
    {
      author: 'mina',
      time: getTimeDaysAgo(8, '10:00'),
      replyToIndex: 1,
      body: 'It was picked to make that translation easy. A carbon atom weighs about 12 atomic mass units, and that many of them weigh about 12 grams, so one periodic table serves for both.',
      litBy: ['omar'],
    },
  ],
};
