import { getTimeDaysAgo } from '../times.js';

export const negativesThread = {
  question: {
    author: 'theo',
    time: getTimeDaysAgo(1, '08:00'),
    subject: 'math',
    title: 'Why does a negative times a negative make a positive?',
    body: '3 × -2 makes sense: three debts of two. But I can’t picture having a debt minus three times, and “two wrongs make a right” isn’t helping.',
    familiarWith: ['video editing', 'football'],
  },
  hasAiReply: false,
  replies: [
    {
      author: 'omar',
      time: getTimeDaysAgo(1, '08:07'),
      analogyLead: 'rewinding a clip of someone running backwards',
      body: 'Film a defender jogging backwards at 2 metres a second: that is -2. Play it at triple speed and he goes backwards at 6. Now rewind it at triple speed, which is -3. On your screen he runs forwards at 6.',
      pairs: [
        { idea: '-2', familiar: 'running backwards' },
        { idea: '× -3', familiar: 'rewinding at triple speed' },
        { idea: '+6', familiar: 'running forwards on screen' },
      ],
      analogyLimit:
        'It shows that the rule is sensible, not that it is forced. For that, expand (3 - 3) × -2, which has to equal 0.',
      litBy: ['theo', 'jiwoo', 'priya', 'jun'],
    },
    {
      author: 'mina',
      time: getTimeDaysAgo(1, '09:30'),
      analogyLead: 'someone tearing up three of your bills',
      body: 'Your debts work too. Times 3 means being handed three bills of 2. Times -3 means that three of your bills are taken away, and you are 6 better off.',
      litBy: ['theo'],
    },
  ],
};
