import { createNativeStackNavigator } from '@react-navigation/native-stack';

export const Stack = createNativeStackNavigator();

// Each screen renders its own header.
export const STACK_SCREEN_OPTIONS = { headerShown: false };
