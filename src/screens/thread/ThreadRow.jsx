import { View } from 'react-native';
import { CollapseIfBlocked } from '@components/member/CollapseIfBlocked';
import { AiWaitingLine } from './AiWaitingLine';
import { LeadStrip, RepliesHeading } from './LeadStrip';
import { QuestionHeader } from './QuestionHeader';
import { ThreadReply } from './ThreadReply';

export function ThreadRow({
  row,
  question,
  canReply,
  highlightedReplyId,
  isPinned,
  scrollToReply,
}) {
  switch (row.type) {
    case 'question':
      return (
        <View className="px-4 pb-1">
          <CollapseIfBlocked post={question}>
            <QuestionHeader question={question} />
          </CollapseIfBlocked>
        </View>
      );
    case 'waiting':
      return (
        <View className="px-4 py-2.5">
          <AiWaitingLine question={question} />
        </View>
      );
    case 'heading':
      return <RepliesHeading />;
    case 'leads':
      return (
        <LeadStrip
          leads={row.leads}
          highlightedReplyId={highlightedReplyId}
          isPinned={isPinned}
          onLeadPress={scrollToReply}
        />
      );
    default:
      return (
        <View className="px-4 pb-2.5">
          <ThreadReply
            reply={row.reply}
            askerId={question.author?.id}
            canReply={canReply}
            hasAskerResponse={row.hasAskerResponse}
            isOutdated={row.isOutdated}
            isHighlighted={row.id === highlightedReplyId}
            onQuotePress={scrollToReply}
          />
        </View>
      );
  }
}
