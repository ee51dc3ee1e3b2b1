import { getTimeDaysAgo } from '../times.js';

export const recursionThread = {
  question: {
    author: 'sofia',
    time: getTimeDaysAgo(13, '16:00'),
    subject: 'computing',
    title: 'How can a function call itself before it has finished?',
    body: 'This works, and I have no idea why:\n\n    def factorial(n):\n        if n == 1:\n            return 1\n        return n * factorial(n - 1)\n\nDoesn’t the second call overwrite n?',
    familiarWith: ['cinema', 'cooking'],
  },
  hasAiReply: false,
  replies: [
    {
      author: 'mina',
      time: getTimeDaysAgo(13, '16:08'),
      analogyLead: 'finding out your row in a dark cinema',
      body: 'You can’t see the row numbers, so you tap the person in front: “Which row are you in?” They don’t know either, and ask the person in front of them. The question travels forward until someone has only the screen ahead and says “One”. Then the answers travel back, and each person adds one.\n\nEveryone follows the same instructions, but they are different people. Each call has its own n in the same way.',
      pairs: [
        { idea: 'one call', familiar: 'one person asking' },
        { idea: 'base case', familiar: 'the front row' },
        { idea: 'call stack', familiar: 'everyone still waiting' },
        { idea: 'return value', familiar: 'the number whispered back' },
      ],
      analogyLimit:
        'Every cinema has a front row. In code you must make sure that you reach it: your factorial(0) never does.',
      litBy: ['sofia', 'jun'],
    },
    {
      author: 'omar',
      time: getTimeDaysAgo(13, '18:30'),
      analogyLead: 'a recipe that sends you to another recipe',
      body: 'The lasagne says “make the sauce on page 40”. You leave a bookmark, make the sauce in a clean bowl, and come back to where you were. Recursion is when page 40 sends you to page 40 for a smaller batch. New bookmark, new bowl, nothing overwritten.',
      pairs: [
        { idea: 'local variables', familiar: 'a clean bowl' },
        { idea: 'return address', familiar: 'the bookmark' },
      ],
      litBy: ['sofia'],
    },
    {
      author: 'sofia',
      time: getTimeDaysAgo(12, '07:45'),
      replyToIndex: 0,
      body: 'So there isn’t one n. There is a whole line of them, each paused and waiting. Is a stack overflow when the line gets too long?',
    },
    {
      author: 'mina',
      time: getTimeDaysAgo(12, '09:10'),
      replyToIndex: 2,
      body: 'Yes. Everyone who waits needs a seat, and the cinema has only so many. Python stops at about a thousand rows and raises RecursionError.',
      litBy: ['sofia'],
    },
  ],
};
