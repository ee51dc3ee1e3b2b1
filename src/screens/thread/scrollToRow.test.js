import { scrollToRow } from './scrollToRow';

/** A list whose target row moves to the next of `rowOffsets` after each scroll. */
function createList(rowOffsets) {
  const scrollOffsets = [];
  const getRowOffset = () =>
    rowOffsets[scrollOffsets.length] ?? rowOffsets.at(-1);
  return {
    scrollOffsets,
    getLayout: () => ({ y: getRowOffset(), height: 50 }),
    scrollToIndex: async () => scrollOffsets.push(getRowOffset()),
  };
}

test('scrolls again until measuring no longer moves the row', async () => {
  const list = createList([9000, 9400, 9450]);

  await scrollToRow(list, 130, new AbortController().signal);

  expect(list.scrollOffsets).toEqual([9000, 9400, 9450]);
});

test('makes no further pass after the signal is aborted', async () => {
  const list = createList([9000, 9400]);
  const controller = new AbortController();

  const scrolling = scrollToRow(list, 130, controller.signal);
  controller.abort();
  await scrolling;

  expect(list.scrollOffsets).toEqual([9000]);
});
