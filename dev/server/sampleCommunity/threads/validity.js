import { getTimeDaysAgo } from '../times.js';

export const validityThread = {
  question: {
    author: 'jun',
    time: getTimeDaysAgo(4, '10:00'),
    subject: 'philosophy',
    title: 'How can an argument be valid but still wrong?',
    body: 'My textbook says “All fish can fly. A salmon is a fish. So a salmon can fly” is perfectly valid. That seems like a strange thing to praise.',
    familiarWith: ['baking'],
  },
  hasAiReply: false,
  replies: [
    {
      author: 'theo',
      time: getTimeDaysAgo(4, '10:06'),
      analogyLead: 'following a good recipe with salt in the sugar jar',
      body: 'A good recipe makes one promise: put in the right ingredients and you get a cake. If the jar marked sugar was full of salt, the result is awful and the recipe is still good.\n\n“Valid” praises only the recipe. “Sound” says that you checked the jars too.',
      pairs: [
        { idea: 'premises', familiar: 'ingredients' },
        { idea: 'logical form', familiar: 'the recipe' },
        { idea: 'conclusion', familiar: 'the cake' },
      ],
      analogyLimit:
        'Salt always ruins a cake, but false premises can lead to a true conclusion by luck.',
      litBy: ['jun', 'mina', 'sofia'],
    },
    {
      author: 'mina',
      time: getTimeDaysAgo(4, '12:40'),
      replyToIndex: 0,
      body: 'Here is one of those lucky cakes: “All fish can fly. A sparrow is a fish. So a sparrow can fly.” Valid form, two false premises, true conclusion.',
      litBy: ['jun'],
    },
  ],
};
