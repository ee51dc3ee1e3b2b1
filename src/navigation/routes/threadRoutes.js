import { ComposerScreen } from '@screens/thread/composer/ComposerScreen';
import { ThreadScreen } from '@screens/thread/ThreadScreen';

export const threadRoutes = [
  { name: 'Thread', component: ThreadScreen },
  {
    name: 'Composer',
    component: ComposerScreen,
    options: { animation: 'slide_from_bottom' },
  },
];
