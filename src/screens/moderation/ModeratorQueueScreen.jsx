import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  EmptyState,
  PaginatedList,
  Pill,
  StackScreen,
} from '@components/common';
import { useModerationQueue } from '@queries/moderation';
import { getQueueItemKey, QueueItem } from './QueueItem';

const QUEUE_STATES = ['open', 'hidden'];

export function ModeratorQueueScreen() {
  const { t } = useTranslation('moderation', { keyPrefix: 'queue' });
  const [queueState, setQueueState] = useState('open');
  const queue = useModerationQueue(queueState);

  return (
    <StackScreen title={t('title')}>
      <View className="flex-row flex-wrap gap-x-2 px-4 pb-0.5">
        {QUEUE_STATES.map(state => (
          <Pill
            key={state}
            label={t(`${state}.label`)}
            isSelected={state === queueState}
            onPress={() => setQueueState(state)}
          />
        ))}
      </View>
      <PaginatedList
        key={queueState}
        list={queue}
        keyExtractor={getQueueItemKey}
        renderItem={({ item }) => (
          <QueueItem item={item} queueState={queueState} />
        )}
        emptyState={
          <EmptyState
            title={t(`${queueState}.emptyTitle`)}
            message={t(`${queueState}.emptyMessage`)}
          />
        }
      />
    </StackScreen>
  );
}
