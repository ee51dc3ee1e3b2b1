import { getTimeDaysAgo } from '../times.js';

export const photosynthesisThread = {
  question: {
    author: 'xiaoyu',
    time: getTimeDaysAgo(3, '06:00'),
    subject: 'biology',
    title: '光合作用的光反应和暗反应是什么关系？',
    body: '课本说暗反应不需要光，可又说没有光它很快就会停下来。这不是自相矛盾吗？ATP 和 NADPH 到底起什么作用？',
    familiarWith: ['做饭', '露营'],
  },
  hasAiReply: true,
  replies: [
    {
      author: 'jun',
      time: getTimeDaysAgo(3, '06:50'),
      analogyLead: '露营时用太阳能板充电，再用电饭锅煮饭',
      body: '太阳能板只管给充电宝充电，电饭锅只管用充电宝的电煮饭。电饭锅自己不用晒太阳，放在帐篷里照样能用。\n\n可是这些充电宝容量很小，得不停地送回去充。太阳一下山，电很快用完，饭也就煮不成了。',
      pairs: [
        { idea: '光反应', familiar: '太阳能板充电' },
        { idea: 'ATP 和 NADPH', familiar: '充满的充电宝' },
        { idea: '暗反应', familiar: '电饭锅煮饭' },
        { idea: '二氧化碳', familiar: '生米' },
        { idea: '糖', familiar: '煮好的米饭' },
      ],
      analogyLimit:
        '米饭的能量本来就在米里，而糖的能量来自阳光。另外，NADPH 不只供能，还作为还原剂参加反应。',
      litBy: ['xiaoyu', 'mina'],
    },
    {
      author: 'xiaoyu',
      time: getTimeDaysAgo(3, '07:20'),
      replyToIndex: 0,
      body: '懂了！暗反应不直接用光，用的是光反应充好的“电”，所以断了光只能再撑一小会儿。',
    },
  ],
};
