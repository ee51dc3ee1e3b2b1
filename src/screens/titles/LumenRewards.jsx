import { LUMEN_REWARDS, WEEKLY_STREAK_DAY_COUNT } from '@lamplike/rules';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '@components/common';
import { LumenAmount } from './LumenAmount';

export function LumenRewards() {
  const { t } = useTranslation('titles');
  return (
    <RowGroup title={t('rewards.title')}>
      {Object.entries(LUMEN_REWARDS).map(([reason, amount]) => (
        <Row
          key={reason}
          label={t(`reasons.${reason}`)}
          description={t(`rewards.${reason}`, {
            days: WEEKLY_STREAK_DAY_COUNT,
          })}
          accessory={<LumenAmount amount={amount} />}
        />
      ))}
    </RowGroup>
  );
}
