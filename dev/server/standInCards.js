/** One complete card per language, in the JSON shape that the prompt requests. */
export const STAND_IN_CARDS = {
  en: {
    lead: 'finding your way around a new town',
    explanation: [
      'This text comes from a stand-in, not from a real AI model, so it is the same for every question.',
      'Meeting a hard idea is a lot like your first day in a new town. Someone hands you a map with every street on it, and you are still lost, because none of the names mean anything yet. Then you notice the bakery on the corner. Now the library is two streets past the bakery, and the park is just behind the library. One place that you know gives all the others somewhere to be.',
      'An analogy is that bakery. Pick the one part of your question that already makes sense, and describe the next part starting from there. After a few short walks, the map begins to look like a place.',
    ].join('\n\n'),
    pairs: [
      { idea: 'a new idea', familiar: 'an unfamiliar town' },
      { idea: 'the definition', familiar: 'the street map' },
      { idea: 'an analogy', familiar: 'the bakery on the corner' },
    ],
    limit:
      'A bakery really is part of its town. An analogy only resembles the idea, so check it against the definition.',
    invitation: 'How would you explain it? Add an analogy of your own.',
  },
  ko: {
    lead: '낯선 동네에서 길 찾기',
    explanation: [
      '이 글은 실제 AI 모델이 아니라 개발용 대역이 쓴 것이어서 어떤 질문에도 내용이 같아요.',
      '어려운 개념을 처음 만나는 일은 낯선 동네에 이사 온 첫날과 많이 닮았어요. 모든 길이 그려진 지도를 받아도 여전히 길을 잃어요. 거리 이름이 아직 아무 뜻도 없기 때문이에요. 그러다 모퉁이에 있는 빵집 하나가 눈에 들어와요. 이제 도서관은 빵집에서 두 골목 지난 곳이 되고, 공원은 도서관 바로 뒤가 돼요. 아는 곳이 하나 생기면 나머지 장소도 하나씩 제자리를 찾아요. 길을 잘못 들어도 빵집으로 돌아와 다시 출발하면 되니까 겁낼 필요도 없어요.',
      '비유가 바로 그 빵집이에요. 질문에서 이미 이해한 부분을 하나 고르고, 거기에서 출발해 다음 부분을 자기 말로 설명해 보세요. 한 번에 모든 길을 다 외울 필요는 없어요. 짧은 산책을 몇 번 하고 나면 복잡하던 지도가 어느새 내가 사는 동네처럼 보이기 시작할 거예요.',
    ].join('\n\n'),
    pairs: [
      { idea: '새로운 개념', familiar: '낯선 동네' },
      { idea: '정의', familiar: '동네 지도' },
      { idea: '비유', familiar: '모퉁이 빵집' },
    ],
    limit:
      '빵집은 실제로 동네의 일부지만 비유는 개념과 닮았을 뿐이에요. 꼭 정의와 견주어 보세요.',
    invitation:
      '여러분이라면 어떻게 설명하시겠어요? 나만의 비유를 더해 주세요.',
  },
  zh: {
    lead: '在陌生的小镇里认路',
    explanation: [
      '这段文字来自开发用的替身，而不是真正的 AI 模型，所以每个问题得到的内容都一样。',
      '第一次遇到难懂的概念，很像刚搬到一个陌生的小镇。别人给你一张画满街道的地图，你还是会迷路，因为那些名字对你还没有任何意义。后来你注意到街角有一家面包店。于是图书馆就在面包店再过两条街的地方，公园就在图书馆的后面。只要有一个你认识的地方，其他地方也就都有了位置。就算走错了路，你也可以回到面包店重新出发。',
      '类比就是那家面包店。先从问题里挑出你已经明白的一小部分，再从那里出发，用自己的话说说下一部分。你不需要一次记住所有的路。多走几次以后，那张复杂的地图就会慢慢变成你熟悉的地方。',
    ].join('\n\n'),
    pairs: [
      { idea: '新的概念', familiar: '陌生的小镇' },
      { idea: '定义', familiar: '街道地图' },
      { idea: '类比', familiar: '街角的面包店' },
    ],
    limit:
      '面包店确实是小镇的一部分，类比却只是和概念相似，所以要对照定义检查一下。',
    invitation: '你会怎么解释呢？欢迎写下你自己的类比。',
  },
};
