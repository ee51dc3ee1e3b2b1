function defineGrowthTitle(id, name, threshold) {
  return { id, name, kind: 'growth', threshold, priceLumens: null };
}

function defineSpecialTitle(id, name, priceLumens) {
  return { id, name, kind: 'special', threshold: null, priceLumens };
}

/** In ascending order of threshold. */
export const GROWTH_TITLES = [
  defineGrowthTitle('guide-seed', 'Guide Seed', { answers: 0, lamps: 0 }),
  defineGrowthTitle('little-guide', 'Little Guide', { answers: 5, lamps: 3 }),
  defineGrowthTitle('ordinary-guide', 'Ordinary Guide', {
    answers: 20,
    lamps: 25,
  }),
];

/** The database stores these ids, so a title can be added but never removed. */
export const TITLES = [
  ...GROWTH_TITLES,
  defineSpecialTitle('friendly-firefly', 'Friendly Firefly', 200),
  defineSpecialTitle('bridge-builder', 'Bridge Builder', 250),
  defineSpecialTitle('lighthouse-of-wisdom', 'Lighthouse of Wisdom', 300),
  defineSpecialTitle('story-weaver', 'Story Weaver', 350),
  defineSpecialTitle('lantern-keeper', 'Lantern Keeper', 400),
  defineSpecialTitle('morning-star', 'Morning Star', 500),
];

export const INITIAL_TITLE_ID = GROWTH_TITLES[0].id;

export function findTitle(titleId) {
  return TITLES.find(title => title.id === titleId);
}
