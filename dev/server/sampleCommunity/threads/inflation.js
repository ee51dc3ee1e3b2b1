import { getTimeDaysAgo } from '../times.js';

export const inflationThread = {
  question: {
    author: 'theo',
    time: getTimeDaysAgo(11, '12:00'),
    subject: 'economics',
    title: 'Why can’t a country just print more money?',
    body: 'Everyone says “because of inflation”, but why would the baker raise her prices just because more notes exist somewhere? She doesn’t even know they were printed.',
    familiarWith: ['board games'],
  },
  hasAiReply: false,
  replies: [
    {
      author: 'priya',
      time: getTimeDaysAgo(11, '12:07'),
      analogyLead: 'doubling everyone’s cash in Monopoly',
      body: 'Halfway through the game, double everyone’s cash. You all feel rich until the next property goes to auction and the bids run twice as high. The board has no more streets than before.\n\nYour baker needn’t know anything about the printing. She only notices that she sells out by ten every morning, and that flour has got dearer.',
      pairs: [
        { idea: 'central bank', familiar: 'the banker' },
        { idea: 'goods and services', familiar: 'streets on the board' },
        { idea: 'inflation', familiar: 'higher auction bids' },
      ],
      analogyLimit:
        'The board is fixed, but a real economy can make more. When workers and ovens stand idle, new money can raise output before it raises prices.',
      litBy: ['theo', 'omar', 'jiwoo', 'sofia'],
    },
    {
      author: 'mina',
      time: getTimeDaysAgo(11, '14:25'),
      analogyLead: 'printing extra cloakroom tickets',
      body: 'Printing more tickets doesn’t put more coats on the rack. Money is a claim on things, and only making things adds to what there is to claim.',
      litBy: ['theo'],
    },
    {
      author: 'theo',
      time: getTimeDaysAgo(10, '10:00'),
      replyToIndex: 0,
      body: 'But if every price and every wage doubles, has anyone actually lost?',
    },
    {
      author: 'mina',
      time: getTimeDaysAgo(10, '11:30'),
      replyToIndex: 2,
      body: 'The player who tucked a 500 under the board for later: it now buys half as much. And real money doesn’t reach everyone on the same turn. Whoever gets it last has been paying the new prices out of old wages.',
      litBy: ['theo'],
    },
  ],
};
