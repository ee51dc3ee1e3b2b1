import { useTranslation } from 'react-i18next';
import { Pill } from '@components/common';

export function AddPartPill({ label, onPress }) {
  const { t } = useTranslation('composer');
  return (
    <Pill
      icon="plus"
      iconColor="action"
      label={label}
      aria-label={t('addPart', { label })}
      onPress={onPress}
    />
  );
}
