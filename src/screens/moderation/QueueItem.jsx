import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Button, Card, RelativeTime, Text } from '@components/common';
import { useModerateTarget } from '@hooks/useModerateTarget';
import { getMemberName } from '@utils/getMemberName';
import { ReportedContent } from './ReportedContent';

const ACTIONS_BY_QUEUE_STATE = {
  open: ['dismiss', 'hide'],
  hidden: ['restore'],
};

export function getQueueItemKey({ targetType, targetId }) {
  return `${targetType}/${targetId}`;
}

export function QueueItem({ item, queueState }) {
  const { t } = useTranslation('moderation');
  const { targetType, content, reports, reportCount } = item;
  const isAutoHidden = queueState === 'open' && content.status === 'hidden';

  return (
    <Card role="article" className="gap-2.5">
      <View className="flex-row flex-wrap gap-1.5">
        <Badge tone="neutral" label={t(`queue.targets.${targetType}`)} />
        {isAutoHidden && (
          <Badge
            tone="danger"
            icon="eye-off-outline"
            label={t('queue.autoHidden')}
          />
        )}
      </View>
      <ReportedContent targetType={targetType} content={content} />
      {reportCount > 0 && (
        <Reports reports={reports} totalCount={reportCount} />
      )}
      {/* The key resets the pending action when the list recycles this row. */}
      <QueueActions
        key={getQueueItemKey(item)}
        item={item}
        queueState={queueState}
      />
    </Card>
  );
}

// Success shows no toast: the item leaves the list, and a toast would cover the tabs.
function QueueActions({ item, queueState }) {
  const { t } = useTranslation('moderation');
  const { moderateTarget, pendingAction } = useModerateTarget(item);

  return (
    <View className="flex-row flex-wrap gap-2 pt-1">
      {ACTIONS_BY_QUEUE_STATE[queueState].map(action => (
        <Button
          key={action}
          variant={action === 'hide' ? 'danger' : 'tonal'}
          isCompact
          label={t(`${action}.label`, { context: item.targetType })}
          isLoading={action === pendingAction}
          isDisabled={pendingAction !== null}
          className="grow"
          onPress={() => moderateTarget(action)}
        />
      ))}
    </View>
  );
}

function Reports({ reports, totalCount }) {
  const { t } = useTranslation('moderation');
  return (
    <View className="gap-2 rounded-xl bg-danger-soft p-3">
      <Text variant="smallBold" color="danger">
        {t('queue.reportCount', { count: totalCount })}
      </Text>
      {reports.map(({ id, reason, reporter, createdAt }) => (
        <View key={id}>
          <Text variant="small">{reason}</Text>
          <Text variant="caption" color="muted">
            {getMemberName(reporter, t)} ·{' '}
            <RelativeTime timestamp={createdAt} />
          </Text>
        </View>
      ))}
    </View>
  );
}
