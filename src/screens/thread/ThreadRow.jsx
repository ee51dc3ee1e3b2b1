import { View } from 'react-native';
import { AiWaitingLine } from './AiWaitingLine';
import { LeadStrip, RepliesHeading } from './LeadStrip';
import { QuestionHeader } from './QuestionHeader';
import { isOpenForReplies } from './questionState';
import { ThreadReply } from './ThreadReply';

export function ThreadRow({
  row,
  question,
  isHighlighted,
  isPinned,
  scrollToReply,
}) {
  switch (row.type) {
    case 'question':
      return (
        <View className="px-4 pb-1">
          <QuestionHeader question={question} />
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
            canReply={isOpenForReplies(question)}
            hasAskerResponse={row.hasAskerResponse}
            isOutdated={row.isOutdated}
            isHighlighted={isHighlighted}
            onQuotePress={scrollToReply}
          />
        </View>
      );
  }
}
