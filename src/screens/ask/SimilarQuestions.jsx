import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { Icon, Text } from '@components/common';
import { formatReplyCount } from '@components/question/formatReplyCount';
import { useSearchQuery } from '@hooks/useSearchQuery';
import { useMe } from '@queries/me';
import { useSimilarQuestions } from '@queries/questions';

// One caption line and two title lines, then the padding and border.
const TEXT_HEIGHT = 58;
const FRAME_HEIGHT = 18;

/** Has a constant height, so arriving results never move the fields below it. */
export function SimilarQuestions({ control }) {
  const { fontScale } = useWindowDimensions();
  const title = useSearchQuery(useWatch({ control, name: 'title' }));
  return (
    <View style={{ height: TEXT_HEIGHT * fontScale + FRAME_HEIGHT }}>
      <SimilarQuestionResults title={title} />
    </View>
  );
}

function SimilarQuestionResults({ title }) {
  const { blockedMemberIds } = useMe();
  const query = useSimilarQuestions(title);
  const questions = (query.data?.items ?? []).filter(
    question => !blockedMemberIds.includes(question.author.id),
  );

  if (questions.length === 0) {
    return <Placeholder messageName={getMessageName(title, query)} />;
  }
  if (questions.length === 1) {
    return <SimilarQuestion question={questions[0]} className="flex-1" />;
  }
  return (
    <ScrollView
      key={questions[0].id}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="-mx-4"
      contentContainerClassName="gap-2 px-4"
    >
      {questions.map(question => (
        <SimilarQuestion
          key={question.id}
          question={question}
          className="w-64"
        />
      ))}
    </ScrollView>
  );
}

function getMessageName(title, query) {
  if (query.isError) {
    return 'failed';
  }
  return title === '' || query.isFetching ? 'hint' : 'none';
}

function Placeholder({ messageName }) {
  const { t } = useTranslation('ask');
  return (
    <View className="flex-1 flex-row items-center gap-3 rounded-xl bg-line/40 px-3.5">
      <Icon name="text-search" color="muted" />
      <Text
        variant="caption"
        color="muted"
        numberOfLines={3}
        className="flex-1"
      >
        {t(`similar.${messageName}`)}
      </Text>
    </View>
  );
}

function SimilarQuestion({ question, className }) {
  const { t } = useTranslation('ask');
  const navigation = useNavigation();
  const { id: questionId, title } = question;

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Thread', { questionId, title })}
      className={clsx(
        'justify-center rounded-xl border border-line bg-card px-3.5 active:opacity-70',
        className,
      )}
    >
      <Text variant="caption" color="muted" numberOfLines={1}>
        {t('similar.title', {
          replies: formatReplyCount(question.replyCount, t),
        })}
      </Text>
      <Text variant="smallBold" color="action" numberOfLines={2}>
        {title}
      </Text>
    </Pressable>
  );
}
