import { COUNT_LIMITS, TEXT_LIMITS } from '@lamplike/rules';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, FieldLabel, Pill, TextField } from '@components/common';
import { mergeTopics } from './questionFormSchema';
import { RecentTopics } from './RecentTopics';

/** Edits `familiarWith`. The text being typed is the `topicInput` value, so drafts keep it. */
export function TopicsField({ form }) {
  const { t } = useTranslation('ask');
  const { control } = form;
  const topics = useWatch({ control, name: 'familiarWith' });
  const topicInput = useWatch({ control, name: 'topicInput' });
  const [isAdding, setIsAdding] = useState(false);
  const canAdd = topics.length < COUNT_LIMITS.familiarTopics;
  const isInputVisible = (isAdding && canAdd) || topicInput !== '';

  function setTopics(nextTopics) {
    form.setValue('familiarWith', nextTopics);
    form.clearErrors('topicInput');
  }

  function addTypedTopics() {
    const { data: mergedTopics, error } = mergeTopics(topics, topicInput);
    if (error) {
      form.setError('topicInput', { message: error.issues[0].message });
      return;
    }
    setTopics(mergedTopics);
    form.setValue('topicInput', '');
    setIsAdding(false);
  }

  return (
    <View className="gap-0.5">
      <FieldLabel label={t('topics.label')} note={t('topics.note')} />
      <View className="flex-row flex-wrap gap-x-2">
        {topics.map(topic => (
          <Pill
            key={topic}
            label={topic}
            isRemovable
            onPress={() => setTopics(topics.filter(other => other !== topic))}
          />
        ))}
        {canAdd && !isInputVisible && (
          <Pill
            icon="plus"
            label={t('topics.add')}
            onPress={() => setIsAdding(true)}
          />
        )}
        {canAdd && (
          <RecentTopics
            selectedTopics={topics}
            onSelect={topic => setTopics([...topics, topic])}
          />
        )}
      </View>
      {isInputVisible && (
        <TextField
          control={control}
          name="topicInput"
          aria-label={t('topics.label')}
          placeholder={t('topics.placeholder')}
          limits={TEXT_LIMITS.familiarTopic}
          autoFocus={isAdding}
          autoCapitalize="none"
          enterKeyHint="done"
          onFocus={() => setIsAdding(true)}
          onSubmitEditing={addTypedTopics}
          accessory={
            <Button
              label={t('topics.add')}
              variant="text"
              isCompact
              className="mr-1"
              onPress={addTypedTopics}
            />
          }
        />
      )}
    </View>
  );
}
