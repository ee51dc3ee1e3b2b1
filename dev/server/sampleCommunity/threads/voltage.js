import { getTimeDaysAgo } from '../times.js';

export const voltageThread = {
  question: {
    author: 'jun',
    time: getTimeDaysAgo(15, '09:00'),
    subject: 'physics',
    title: 'What is the difference between voltage and current?',
    body: 'I can use V = IR, but both just feel like “an amount of electricity” to me. And how can a battery have a voltage when it isn’t connected to anything?',
    familiarWith: ['gardening', 'cycling'],
  },
  hasAiReply: true,
  replies: [
    {
      author: 'mina',
      time: getTimeDaysAgo(15, '09:40'),
      analogyLead: 'a garden hose with a nozzle on the end',
      body: 'Open the tap but keep the nozzle shut. The hose goes stiff: there is pressure, yet nothing moves. That is your unconnected battery, all voltage and no current.\n\nNow open the nozzle a little. The same pressure drives a trickle. Open it wide and it drives a gush. Voltage is how hard the water is pushed, and current is how much passes each second.',
      pairs: [
        { idea: 'voltage', familiar: 'water pressure' },
        { idea: 'current', familiar: 'litres per second' },
        { idea: 'resistance', familiar: 'how narrow the nozzle is' },
      ],
      analogyLimit:
        'Cut a hose and water pours out. Cut a wire and the current stops, because charge needs a complete loop.',
      litBy: ['jun', 'sofia', 'omar'],
    },
    {
      author: 'jun',
      time: getTimeDaysAgo(15, '10:05'),
      replyToIndex: 0,
      body: 'So voltage is the push, and it is there even when nothing flows. Current is what the push achieves against whatever is in the way.',
    },
    {
      author: 'theo',
      time: getTimeDaysAgo(15, '13:20'),
      analogyLead: 'the chain on your bike',
      body: 'Since you cycle: press the pedal and the back wheel turns at once, although each link creeps along slowly. No link gets used up on the way round, either. The chain delivers energy, and the same links come back for more.',
      pairs: [
        { idea: 'battery', familiar: 'your legs' },
        { idea: 'voltage', familiar: 'how hard you press' },
        { idea: 'current', familiar: 'links passing per second' },
        { idea: 'bulb', familiar: 'the back wheel' },
      ],
      analogyLimit:
        'A chain is one loop, so it can’t show current splitting between parallel branches.',
      litBy: ['jun', 'priya'],
    },
    {
      author: 'jun',
      time: getTimeDaysAgo(14, '08:15'),
      replyToIndex: 2,
      body: 'Wait, so the current after the bulb is the same as before it? Then what does the bulb use up?',
    },
    {
      author: 'mina',
      time: getTimeDaysAgo(14, '08:50'),
      replyToIndex: 3,
      body: 'Exactly the same. Put a little water wheel in the hose: every litre that goes in comes out, but at a lower pressure. The bulb takes energy from the charge, and that shows up as a drop in voltage.',
      litBy: ['jun'],
    },
  ],
};
