import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { Card, Icon, Text } from '@components/common';
import { PhotoStrip } from '@components/photo/PhotoStrip';
import { AnalogyContent } from '@components/reply/AnalogyContent';
import { PostText } from '@components/reply/PostText';
import { ReplyQuote } from '@components/reply/ReplyQuote';
import { FamiliarTopics } from '../FamiliarTopics';
import { createQuote } from './replyForm';

/** What the member is answering. The question and `parentReply` each expand on a tap. */
export function ReferenceCard({ question, parentReply }) {
  if (!question || question.status === 'deleted') {
    return null;
  }
  return (
    <Card className="gap-2.5">
      <Disclosure summary={<Text variant="bodyBold">{question.title}</Text>}>
        <PostText text={question.body} />
        <PhotoStrip photoUrls={question.photoUrls} />
      </Disclosure>
      <FamiliarTopics question={question} />
      {parentReply && (
        <Disclosure summary={<ReplyQuote quote={createQuote(parentReply)} />}>
          <AnalogyContent reply={parentReply} />
        </Disclosure>
      )}
    </Card>
  );
}

function Disclosure({ summary, children }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="-my-1 min-h-11 flex-row items-center gap-2 active:opacity-70"
      >
        <View className="flex-1">{summary}</View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />
      </Pressable>
      {isExpanded && children}
    </>
  );
}
