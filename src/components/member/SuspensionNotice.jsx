import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '@components/common';
import { useOpenLegalPage } from '@hooks/useOpenLegalPage';
import { useMe } from '@queries/me';

/** Renders nothing unless the signed-in member is suspended. */
export function SuspensionNotice({ className }) {
  const { t } = useTranslation('moderation');
  const { isSuspended } = useMe();
  const openLegalPage = useOpenLegalPage();

  if (!isSuspended) {
    return null;
  }
  return (
    <View
      className={clsx('overflow-hidden rounded-2xl bg-danger-soft', className)}
    >
      <Row
        isDestructive
        icon="account-lock-outline"
        label={t('suspended.title')}
        description={t('suspended.message')}
        onPress={() => openLegalPage('contact')}
      />
    </View>
  );
}
