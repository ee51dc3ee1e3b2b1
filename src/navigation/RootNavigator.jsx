import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'react-native';
import { useSelector } from 'react-redux';
import { NAVIGATION_THEMES } from '@constants/navigationThemes';
import { useThemeName } from '@hooks/useThemeColors';
import { NewPasswordScreen } from '@screens/auth/NewPasswordScreen';
import { OnboardingScreen } from '@screens/auth/OnboardingScreen';
import { selectAuth } from '@store/authSlice';
import { AuthStack } from './AuthStack';
import { MainStack } from './MainStack';
import { navigationRef } from './navigationRef';

export function RootNavigator() {
  const themeName = useThemeName();
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEMES[themeName]}
      documentTitle={{ enabled: false }}
    >
      <StatusBar
        barStyle={themeName === 'dark' ? 'light-content' : 'dark-content'}
      />
      <CurrentFlow />
    </NavigationContainer>
  );
}

function CurrentFlow() {
  const { token, user, passwordResetReason } = useSelector(selectAuth);

  if (!token) {
    return <AuthStack />;
  }
  if (passwordResetReason) {
    return <NewPasswordScreen />;
  }
  return user ? <MainStack /> : <OnboardingScreen />;
}
