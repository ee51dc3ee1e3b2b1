import {
  ASKER,
  buildReply,
  buildThreadResponse,
  GUIDE,
} from '../../../test/app/thread/builders';
import { buildThreadRows, DIVIDER_ROW_INDEX } from './threadRows';

// Reply 90 has a lead but is past the loaded page.
const THREAD = buildThreadResponse(
  [
    buildReply('1', { author: ASKER }),
    buildReply('2', { author: ASKER }),
    buildReply('3', { author: GUIDE }),
  ],
  {
    nextCursor: '3',
    leads: ['1', '2', '3', '90'].map(replyId => ({ replyId })),
  },
);

function getLeadReplyIds(blockedMemberIds) {
  const { leads } = buildThreadRows(THREAD, blockedMemberIds)[
    DIVIDER_ROW_INDEX
  ];
  return leads.map(lead => lead.replyId);
}

test('the strip includes leads whose replies are not loaded', () => {
  expect(getLeadReplyIds([])).toEqual(['1', '2', '3', '90']);
});

test('the strip excludes each lead that may be by a blocked member', () => {
  expect(getLeadReplyIds([GUIDE.id])).toEqual(['1', '2']);
});
