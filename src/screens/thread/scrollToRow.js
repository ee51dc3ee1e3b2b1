import { DIVIDER_ROW_INDEX } from './threadRows';

const TOP_MARGIN = 10;
const MAX_PASS_COUNT = 5;

/**
 * Scrolls a FlashList so that row `index` is below the pinned row. FlashList
 * scrolls to an estimated offset and then measures the rows there, which moves
 * the target, so this repeats until a pass leaves the layout unchanged.
 */
export async function scrollToRow(list, index, signal) {
  const viewOffset = -(list.getLayout(DIVIDER_ROW_INDEX).height + TOP_MARGIN);
  const getRowOffset = () => list.getLayout(index)?.y;

  for (let passCount = 0; passCount < MAX_PASS_COUNT; passCount += 1) {
    const previousOffset = getRowOffset();
    // FlashList's offset corrections would cancel an animated scroll midway.
    await list.scrollToIndex({ index, viewOffset, animated: false });
    if (signal.aborted || getRowOffset() === previousOffset) {
      return;
    }
  }
}
