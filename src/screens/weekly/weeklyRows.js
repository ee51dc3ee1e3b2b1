const SECTIONS = ['litTheMost', 'reliableGuides'];

// Names wrap like text, so the list virtualizes chunks of them instead of lines.
const MEMBERS_PER_ROW = 48;

/** Splits the sections of a /weekly response into rows. Returns none if both are empty. */
export function buildWeeklyRows(weekly) {
  if (SECTIONS.every(section => weekly[section].length === 0)) {
    return [];
  }
  return SECTIONS.flatMap(section => {
    const members = weekly[section];
    const rowCount = Math.max(1, Math.ceil(members.length / MEMBERS_PER_ROW));
    return Array.from({ length: rowCount }, (_, index) => ({
      key: `${section}/${index}`,
      section,
      members: members.slice(
        index * MEMBERS_PER_ROW,
        (index + 1) * MEMBERS_PER_ROW,
      ),
      isFirst: index === 0,
      isLast: index === rowCount - 1,
    }));
  });
}
