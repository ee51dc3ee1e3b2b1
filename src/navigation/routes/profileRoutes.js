import { CodeEntryScreen } from '@screens/auth/CodeEntryScreen';
import { ModeratorQueueScreen } from '@screens/moderation/ModeratorQueueScreen';
import { ReportScreen } from '@screens/moderation/ReportScreen';
import { NotificationsScreen } from '@screens/notifications/NotificationsScreen';
import { MemberProfileScreen } from '@screens/profile/MemberProfileScreen';
import {
  LitAnswersScreen,
  MyAnswersScreen,
  MyQuestionsScreen,
} from '@screens/profile/ShelfScreens';
import { BlockedMembersScreen } from '@screens/settings/BlockedMembersScreen';
import { DeleteAccountScreen } from '@screens/settings/DeleteAccountScreen';
import { EditProfileScreen } from '@screens/settings/EditProfileScreen';
import { PasswordScreen } from '@screens/settings/PasswordScreen';
import { SettingsScreen } from '@screens/settings/SettingsScreen';
import { LumenHistoryScreen } from '@screens/titles/LumenHistoryScreen';
import { TitleShopScreen } from '@screens/titles/TitleShopScreen';

export const profileRoutes = [
  { name: 'MemberProfile', component: MemberProfileScreen },
  { name: 'MyQuestions', component: MyQuestionsScreen },
  { name: 'MyAnswers', component: MyAnswersScreen },
  { name: 'LitAnswers', component: LitAnswersScreen },
  { name: 'Notifications', component: NotificationsScreen },
  { name: 'TitleShop', component: TitleShopScreen },
  { name: 'LumenHistory', component: LumenHistoryScreen },
  { name: 'Settings', component: SettingsScreen },
  { name: 'EditProfile', component: EditProfileScreen },
  { name: 'Password', component: PasswordScreen },
  { name: 'PasswordCode', component: CodeEntryScreen },
  { name: 'BlockedMembers', component: BlockedMembersScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
  { name: 'ModeratorQueue', component: ModeratorQueueScreen },
  {
    name: 'Report',
    component: ReportScreen,
    options: { animation: 'slide_from_bottom' },
  },
];
