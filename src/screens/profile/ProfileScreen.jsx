import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView } from 'react-native';
import { IconButton, Row, RowGroup, TabScreen } from '@components/common';
import { SuspensionNotice } from '@components/member/SuspensionNotice';
import { usePullToRefresh } from '@hooks/usePullToRefresh';
import { useRefetchOnFocus } from '@hooks/useRefetchOnFocus';
import { useMeQuery } from '@queries/me';
import { ModeratorQueueRow } from './ModeratorQueueRow';
import { ProfileBonusHint } from './ProfileBonusHint';
import { ProfileSummary } from './ProfileSummary';
import { TitleCollection } from './TitleCollection';

const LINKS = [
  {
    screen: 'MyQuestions',
    icon: 'help-circle-outline',
    labelKey: 'myQuestions.title',
  },
  { screen: 'MyAnswers', icon: 'comment-outline', labelKey: 'myAnswers.title' },
  { screen: 'LitAnswers', icon: 'lamp', labelKey: 'litAnswers.title' },
  { screen: 'TitleShop', icon: 'storefront-outline', labelKey: 'titles:shop' },
];

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation('profile');
  const meQuery = useMeQuery();
  const me = meQuery.data;
  const refreshProps = usePullToRefresh(() =>
    meQuery.refetch({ throwOnError: true }),
  );
  useRefetchOnFocus(meQuery);

  return (
    <TabScreen
      title={t('common:tabs.Profile')}
      actions={
        <IconButton
          icon="cog-outline"
          label={t('settings:title')}
          className="-mr-2.5"
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <ScrollView
        contentContainerClassName="gap-2.5 px-4 pb-6 pt-1"
        refreshControl={<RefreshControl {...refreshProps} />}
      >
        <SuspensionNotice />
        <ProfileSummary profile={me} isOwn />
        <TitleCollection me={me} />
        {!me.hasProfileBonus && <ProfileBonusHint me={me} />}
        <RowGroup>
          {me.isModerator && <ModeratorQueueRow />}
          {LINKS.map(({ screen, icon, labelKey }) => (
            <Row
              key={screen}
              icon={icon}
              label={t(labelKey)}
              onPress={() => navigation.navigate(screen)}
            />
          ))}
        </RowGroup>
      </ScrollView>
    </TabScreen>
  );
}
