import { CodeEntryScreen } from '@screens/auth/CodeEntryScreen';
import { CodeRequestScreen } from '@screens/auth/CodeRequestScreen';
import { SignInScreen } from '@screens/auth/SignInScreen';
import { SignUpScreen } from '@screens/auth/SignUpScreen';
import { Stack, STACK_SCREEN_OPTIONS } from './Stack';

export function AuthStack() {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="CodeRequest" component={CodeRequestScreen} />
      <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
    </Stack.Navigator>
  );
}
