import { getTimeDaysAgo } from '../times.js';

export const derivativeThread = {
  question: {
    author: 'jiwoo',
    time: getTimeDaysAgo(7, '11:00'),
    subject: 'math',
    title: '미분이 도대체 뭘 구하는 건가요?',
    body: 'x²을 미분하면 2x라는 공식은 외웠는데 “순간변화율”이라는 말이 이해가 안 돼요. 한순간에는 아무것도 안 변하지 않나요?',
    familiarWith: ['자전거', '요리'],
  },
  hasAiReply: true,
  replies: [
    {
      author: 'mina',
      time: getTimeDaysAgo(7, '11:35'),
      analogyLead: '자전거 속도계를 흘끗 보는 것',
      body: '한 시간에 15km를 달렸다면 평균 속도는 시속 15km예요. 하지만 오르막에서는 느렸고 내리막에서는 빨랐겠죠.\n\n“지금” 얼마나 빠른지 알고 싶으면 재는 구간을 1분, 1초, 0.1초로 줄여 보세요. 평균 속도가 어떤 값 하나에 점점 가까워져요. 그 값을 구하는 게 미분이에요.',
      pairs: [
        { idea: '함수 f(x)', familiar: '지금까지 달린 거리' },
        { idea: '평균변화율', familiar: '구간의 평균 속도' },
        { idea: '미분계수', familiar: '지금 속도계의 숫자' },
      ],
      analogyLimit:
        '실제 속도계는 바퀴가 한 번 도는 동안의 평균을 보여 줘요. 미분은 그 구간을 끝없이 줄였을 때의 극한이에요.',
      litBy: ['jiwoo', 'jun'],
    },
    {
      author: 'jiwoo',
      time: getTimeDaysAgo(6, '03:10'),
      replyToIndex: 0,
      body: '아, 시간을 0으로 만드는 게 아니라 0에 가깝게 줄일 때 속도가 어디로 향하는지를 보는 거군요! 그럼 2x는 무슨 뜻이에요?',
    },
    {
      author: 'mina',
      time: getTimeDaysAgo(6, '04:00'),
      replyToIndex: 1,
      body: 'x초 동안 x²m를 달리는 자전거의 속도계예요. 3초일 때는 초속 6m죠. 3초부터 3.01초까지의 평균 속도를 직접 구해 보면 6.01이 나와요.',
      litBy: ['jiwoo'],
    },
  ],
};
