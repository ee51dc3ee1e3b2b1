import { buildWeeklyRows } from './weeklyRows';

function buildMembers(count) {
  return Array.from({ length: count }, (_, index) => ({ id: String(index) }));
}

test('a week without members has no rows', () => {
  expect(buildWeeklyRows({ litTheMost: [], reliableGuides: [] })).toEqual([]);
});

test('an empty section keeps its row while the other section has members', () => {
  const rows = buildWeeklyRows({
    litTheMost: buildMembers(5),
    reliableGuides: [],
  });

  expect(rows).toMatchObject([
    { section: 'litTheMost', isFirst: true, isLast: true },
    { section: 'reliableGuides', members: [], isFirst: true, isLast: true },
  ]);
});

test('2,000 guides are split across rows in their original order', () => {
  const reliableGuides = buildMembers(2000);

  const rows = buildWeeklyRows({ litTheMost: [], reliableGuides });

  expect(rows.length).toBeGreaterThan(1);
  expect(rows.flatMap(row => row.members)).toEqual(reliableGuides);
});
