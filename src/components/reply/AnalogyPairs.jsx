import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Icon, Text } from '@components/common';
import { canFitColumns } from './canFitColumns';

export function AnalogyPairs({ pairs, className }) {
  const { t } = useTranslation('thread');
  const hasColumns = canFitColumns(pairs, useWindowDimensions());

  return (
    <View className={clsx('rounded-xl px-3 pb-1 pt-2.5', className)}>
      <Text variant="caption" color="muted">
        {t('card.pairs')}
      </Text>
      <View role="list">
        {pairs.map(({ idea, familiar }, index) => (
          <View
            key={index}
            accessible
            role="listitem"
            aria-label={t('card.pair', { idea, familiar })}
            className={clsx(
              'flex-row flex-wrap items-center gap-x-2 py-1.5',
              index > 0 && 'border-t border-line',
            )}
          >
            <Text
              selectable
              variant="smallBold"
              className={hasColumns ? 'w-[42%]' : 'w-full'}
            >
              {idea}
            </Text>
            <Icon name="arrow-left-right" size={16} color="muted" />
            <Text selectable variant="small" className="min-w-0 flex-1">
              {familiar}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
