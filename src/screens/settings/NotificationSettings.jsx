import { useTranslation } from 'react-i18next';
import { RowGroup } from '@components/common';
import { useMutateWithRetry } from '@hooks/useMutateWithRetry';
import { useMe, useUpdateMe } from '@queries/me';
import { SwitchRow } from './SwitchRow';

export function NotificationSettings() {
  const { t } = useTranslation('notifications');
  return (
    <RowGroup title={t('title')}>
      <NotificationSwitch type="reply" icon="comment-outline" />
      <NotificationSwitch type="lamp" icon="lamp" />
      <NotificationSwitch type="title" icon="sprout-outline" />
    </RowGroup>
  );
}

function NotificationSwitch({ type, icon }) {
  const { t } = useTranslation('settings');
  const me = useMe();
  const update = useUpdateMe();
  const updateMe = useMutateWithRetry(update);
  const { notify } = update.isPending ? update.variables : me;

  return (
    <SwitchRow
      icon={icon}
      label={t(`notify.${type}`)}
      isOn={notify[type]}
      onChange={isOn => updateMe({ notify: { [type]: isOn } })}
    />
  );
}
