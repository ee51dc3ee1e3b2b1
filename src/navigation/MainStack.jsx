import { EditQuestionScreen } from '@screens/ask/EditQuestionScreen';
import { CodeEntryScreen } from '@screens/auth/CodeEntryScreen';
import { ModeratorQueueScreen } from '@screens/moderation/ModeratorQueueScreen';
import { ReportScreen } from '@screens/moderation/ReportScreen';
import { NotificationsScreen } from '@screens/notifications/NotificationsScreen';
import { PhotoViewerScreen } from '@screens/photo/PhotoViewerScreen';
import { MemberProfileScreen } from '@screens/profile/MemberProfileScreen';
import {
  LitAnswersScreen,
  MyAnswersScreen,
  MyQuestionsScreen,
} from '@screens/profile/PostListScreens';
import { BlockedMembersScreen } from '@screens/settings/BlockedMembersScreen';
import { DeleteAccountScreen } from '@screens/settings/DeleteAccountScreen';
import { EditProfileScreen } from '@screens/settings/EditProfileScreen';
import { PasswordScreen } from '@screens/settings/PasswordScreen';
import { SettingsScreen } from '@screens/settings/SettingsScreen';
import { ComposerScreen } from '@screens/thread/composer/ComposerScreen';
import { getDraftName } from '@screens/thread/composer/threadDrafts';
import { ThreadScreen } from '@screens/thread/ThreadScreen';
import { LumenHistoryScreen } from '@screens/titles/LumenHistoryScreen';
import { TitleShopScreen } from '@screens/titles/TitleShopScreen';
import { MainTabs } from './MainTabs';
import { SessionEffects } from './SessionEffects';
import { Stack, STACK_SCREEN_OPTIONS } from './Stack';

// On iOS, `presentation: 'modal'` would cover toasts, sheets and dialogs.
const FORM_OPTIONS = { animation: 'slide_from_bottom' };
// The swipe-back gesture would compete with panning a zoomed photo.
const PHOTO_VIEWER_OPTIONS = { animation: 'fade', gestureEnabled: false };

export function MainStack() {
  return (
    <>
      <SessionEffects />
      <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={MainTabs} />
        <Stack.Screen name="Thread" component={ThreadScreen} />
        <Stack.Screen name="Notifications" component={NotificationsScreen} />
        <Stack.Screen name="MemberProfile" component={MemberProfileScreen} />
        <Stack.Screen name="MyQuestions" component={MyQuestionsScreen} />
        <Stack.Screen name="MyAnswers" component={MyAnswersScreen} />
        <Stack.Screen name="LitAnswers" component={LitAnswersScreen} />
        <Stack.Screen name="TitleShop" component={TitleShopScreen} />
        <Stack.Screen name="LumenHistory" component={LumenHistoryScreen} />
        <Stack.Screen name="ModeratorQueue" component={ModeratorQueueScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen name="Password" component={PasswordScreen} />
        <Stack.Screen name="PasswordCode" component={CodeEntryScreen} />
        <Stack.Screen name="BlockedMembers" component={BlockedMembersScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen
          name="PhotoViewer"
          component={PhotoViewerScreen}
          options={PHOTO_VIEWER_OPTIONS}
        />
        <Stack.Group screenOptions={FORM_OPTIONS}>
          <Stack.Screen
            name="Composer"
            component={ComposerScreen}
            getId={({ params }) => getDraftName(params)}
          />
          <Stack.Screen name="Report" component={ReportScreen} />
          <Stack.Screen
            name="EditQuestion"
            component={EditQuestionScreen}
            getId={({ params }) => params.questionId}
          />
        </Stack.Group>
      </Stack.Navigator>
    </>
  );
}
