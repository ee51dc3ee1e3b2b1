import { MainTabs } from './MainTabs';
import { askRoutes } from './routes/askRoutes';
import { profileRoutes } from './routes/profileRoutes';
import { threadRoutes } from './routes/threadRoutes';
import { SessionEffects } from './SessionEffects';
import { Stack, STACK_SCREEN_OPTIONS } from './Stack';

const ROUTES = [...threadRoutes, ...askRoutes, ...profileRoutes];

export function MainStack() {
  return (
    <>
      <SessionEffects />
      <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={MainTabs} />
        {ROUTES.map(route => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Navigator>
    </>
  );
}
