import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  PaginatedList,
  Row,
  RowGroup,
  StackScreen,
} from '@components/common';
import { useLumenEntries } from '@queries/titles';
import { LumenAmount } from './LumenAmount';

// A relative age such as "6 d" can repeat for the rewards of two different days.
const DATE_FORMAT = { year: 'numeric', month: 'short', day: 'numeric' };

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
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
          />
        }
      />
    </StackScreen>
  );
}

function LumenEntry({ entry }) {
  const { t, i18n } = useTranslation('titles');
  const { reason, titleId, amount, createdAt } = entry;

  return (
    <RowGroup>
      <Row
        label={t(`reasons.${reason}`, {
          name: titleId && t(`names.${titleId}`),
        })}
        description={new Date(createdAt).toLocaleDateString(
          i18n.language,
          DATE_FORMAT,
        )}
        accessory={<LumenAmount amount={amount} />}
      />
    </RowGroup>
  );
}
