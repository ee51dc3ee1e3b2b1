import { useTranslation } from 'react-i18next';
import { Badge, Button, Icon, Row, useConfirm } from '@components/common';
import { useMutateWithRetry } from '@hooks/useMutateWithRetry';
import { useMe } from '@queries/me';
import { useBuyTitle, useEquipTitle } from '@queries/titles';
import { hasTitle } from '@utils/hasTitle';

const TITLE_ICONS = {
  'guide-seed': 'seed-outline',
  'little-guide': 'sprout-outline',
  'ordinary-guide': 'tree-outline',
  'friendly-firefly': 'shimmer',
  'bridge-builder': 'bridge',
  'lighthouse-of-wisdom': 'lighthouse-on',
  'story-weaver': 'book-open-page-variant-outline',
  'lantern-keeper': 'coach-lamp',
  'morning-star': 'star-four-points-outline',
};

export function TitleRow({ title }) {
  const { t } = useTranslation('titles');
  const me = useMe();
  const name = t(`names.${title.id}`, title.name);
  const requirement =
    title.kind === 'growth'
      ? t('threshold', { ...title.threshold })
      : t('lumens', { count: title.priceLumens });

  return (
    <Row
      icon={TITLE_ICONS[title.id]}
      label={name}
      description={hasTitle(me, title) ? t('owned') : requirement}
      accessory={<TitleAction me={me} title={title} name={name} />}
    />
  );
}

function TitleAction({ me, title, name }) {
  const { t } = useTranslation('titles');

  if (title.id === me.displayedTitleId) {
    return <Badge icon="check" label={t('equip.active')} />;
  }
  if (hasTitle(me, title)) {
    return <EquipButton title={title} name={name} />;
  }
  if (title.kind === 'growth') {
    return <Icon name="lock-outline" size={20} color="muted" />;
  }
  return <BuyButton title={title} name={name} balance={me.lumens} />;
}

function EquipButton({ title, name }) {
  const { t } = useTranslation('titles');
  const equipping = useEquipTitle();
  const equipTitle = useMutateWithRetry(equipping);

  return (
    <Button
      variant="tonal"
      isCompact
      label={t('equip.label')}
      aria-label={t('equip.accessibleLabel', { name })}
      isLoading={equipping.isPending}
      onPress={() => equipTitle(title.id)}
    />
  );
}

function BuyButton({ title, name, balance }) {
  const { t } = useTranslation('titles');
  const requestConfirmation = useConfirm();
  const purchase = useBuyTitle();
  const buyTitle = useMutateWithRetry(purchase);

  async function confirmPurchase() {
    const isConfirmed = await requestConfirmation({
      title: t('buy.title', { name }),
      message: t('buy.message', { price: title.priceLumens, balance }),
      confirmLabel: t('buy.label'),
    });
    if (isConfirmed) {
      await buyTitle(title.id, t('buy.success', { name }));
    }
  }

  return (
    <Button
      variant={balance >= title.priceLumens ? 'primary' : 'tonal'}
      isCompact
      label={t('buy.label')}
      aria-label={t('buy.accessibleLabel', { name })}
      isLoading={purchase.isPending}
      onPress={confirmPurchase}
    />
  );
}
