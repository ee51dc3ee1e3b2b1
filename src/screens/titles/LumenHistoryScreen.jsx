import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  PaginatedList,
  RelativeTime,
  Row,
  RowGroup,
  StackScreen,
} from '@components/common';
import { useLumenEntries } from '@queries/titles';
import { LumenAmount } from './LumenAmount';

export function LumenHistoryScreen() {
  const { t } = useTranslation('titles');
  const entries = useLumenEntries();

  return (
    <StackScreen title={t('history.title')}>
      <PaginatedList
        list={entries}
        renderItem={({ item }) => <LumenEntry entry={item} />}
        emptyState={
          <EmptyState
            icon="history"
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
          />
        }
      />
    </StackScreen>
  );
}

function LumenEntry({ entry }) {
  const { t } = useTranslation('titles');
  const { reason, titleId, amount, createdAt } = entry;

  return (
    <RowGroup>
      <Row
        label={t(`reasons.${reason}`, {
          name: titleId && t(`names.${titleId}`),
        })}
        description={<RelativeTime timestamp={createdAt} />}
        accessory={<LumenAmount amount={amount} />}
      />
    </RowGroup>
  );
}
