import { GROWTH_TITLES } from '@lamplike/rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Pill, Text } from '@components/common';
import { useMutateWithRetry } from '@hooks/useMutateWithRetry';
import { useEquipTitle } from '@queries/titles';
import { hasTitle } from '@utils/hasTitle';

/** The signed-in member's titles. A tap equips one. */
export function TitleCollection({ me }) {
  const { t } = useTranslation('titles');
  const equipping = useEquipTitle();
  const equipTitle = useMutateWithRetry(equipping);
  const selectedTitleId = equipping.isPending
    ? equipping.variables
    : me.displayedTitleId;
  const nextTitle = GROWTH_TITLES.find(title => !hasTitle(me, title));

  return (
    <Card className="gap-1.5">
      <Text role="heading" variant="bodyBold">
        {t('collection')}
      </Text>
      <View
        role="radiogroup"
        aria-label={t('collection')}
        className="flex-row flex-wrap gap-x-2"
      >
        {me.titles.map(({ id, name }) => (
          <Pill
            key={id}
            label={t(`names.${id}`, name)}
            icon={id === selectedTitleId && 'check'}
            isSelected={id === selectedTitleId}
            onPress={() => equipTitle(id)}
          />
        ))}
      </View>
      {nextTitle && (
        <Text variant="caption" color="muted">
          {t('nextTitle', {
            name: t(`names.${nextTitle.id}`),
            ...nextTitle.threshold,
          })}
        </Text>
      )}
    </Card>
  );
}
