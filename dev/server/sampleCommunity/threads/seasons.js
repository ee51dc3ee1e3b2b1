import { getTimeDaysAgo } from '../times.js';

export const seasonsThread = {
  question: {
    author: 'sofia',
    time: getTimeDaysAgo(3, '14:00'),
    subject: 'earth',
    title: 'If summer isn’t when we’re closest to the Sun, why is it hot?',
    body: 'I just read that Earth is nearest the Sun in January. I know the answer is “the tilt”, but how can leaning a little matter more than five million kilometres?',
    familiarWith: ['camping', 'cooking'],
  },
  hasAiReply: false,
  replies: [
    {
      author: 'mina',
      time: getTimeDaysAgo(3, '14:08'),
      analogyLead: 'shining a torch on the floor of your tent',
      body: 'Point it straight down and you get a small, bright circle. Hold it at a slant and the same light smears into a long, dim oval. In summer the Sun stands high and your patch of ground gets the circle. In winter it gets the oval.\n\nThose five million kilometres are only 3% of the distance: like moving the torch from 100 cm away to 97.',
      pairs: [
        { idea: 'high summer Sun', familiar: 'the bright circle' },
        { idea: 'low winter Sun', familiar: 'the dim oval' },
      ],
      analogyLimit:
        'The torch shows only the angle. The tilt also makes summer days longer, so the ground heats for more hours.',
      litBy: ['sofia', 'theo'],
    },
    {
      author: 'sofia',
      time: getTimeDaysAgo(2, '08:30'),
      replyToIndex: 0,
      body: 'Same amount of butter, bigger slice of toast! But then why is late July hotter than June, when the Sun is highest?',
      litBy: ['mina'],
    },
    {
      author: 'mina',
      time: getTimeDaysAgo(2, '09:15'),
      replyToIndex: 1,
      analogyLead: 'a pot of water on the stove',
      body: 'Turn the flame down a little from its highest and the pot still gets hotter, as long as more heat goes in than leaks out. Oceans and land are a very big pot.',
      litBy: ['sofia'],
    },
  ],
};
