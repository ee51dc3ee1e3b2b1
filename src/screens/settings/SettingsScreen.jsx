import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import {
  Icon,
  Row,
  RowGroup,
  StackScreen,
  useConfirm,
} from '@components/common';
import { useOpenLegalPage } from '@hooks/useOpenLegalPage';
import { useSignOut } from '@queries/auth';
import { useMe } from '@queries/me';
import { LanguageSettings } from './LanguageSettings';
import { NotificationSettings } from './NotificationSettings';

const ACCOUNT_LINKS = [
  {
    screen: 'EditProfile',
    icon: 'account-edit-outline',
    labelKey: 'profile.title',
  },
  { screen: 'Password', icon: 'lock-outline', labelKey: 'password.title' },
  {
    screen: 'BlockedMembers',
    icon: 'account-cancel-outline',
    labelKey: 'blocked.title',
  },
];

const LEGAL_PAGE_ICONS = {
  terms: 'file-document-outline',
  privacy: 'shield-lock-outline',
  contact: 'email-outline',
};

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const { email } = useMe();
  const openLegalPage = useOpenLegalPage();
  const requestConfirmation = useConfirm();
  const signOut = useSignOut();

  async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.label'),
    });
    if (isConfirmed) {
      signOut();
    }
  }

  return (
    <StackScreen title={t('title')}>
      <ScrollView contentContainerClassName="gap-5 px-4 pb-6 pt-1">
        <RowGroup title={t('account')}>
          <Row icon="at" label={t('email')} description={email} />
          {ACCOUNT_LINKS.map(({ screen, icon, labelKey }) => (
            <Row
              key={screen}
              icon={icon}
              label={t(labelKey)}
              onPress={() => navigation.navigate(screen)}
            />
          ))}
        </RowGroup>
        <NotificationSettings />
        <LanguageSettings />
        <RowGroup title={t('about.title')}>
          {Object.entries(LEGAL_PAGE_ICONS).map(([pageName, icon]) => (
            <Row
              key={pageName}
              role="link"
              icon={icon}
              label={t(`about.${pageName}`)}
              accessory={<Icon name="open-in-new" size={18} color="muted" />}
              onPress={() => openLegalPage(pageName)}
            />
          ))}
        </RowGroup>
        <RowGroup>
          <Row
            icon="logout"
            label={t('signOut.label')}
            accessory={null}
            onPress={confirmSignOut}
          />
          <Row
            isDestructive
            icon="trash-can-outline"
            label={t('deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
      </ScrollView>
    </StackScreen>
  );
}
