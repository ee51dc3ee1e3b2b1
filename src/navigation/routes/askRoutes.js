import { EditQuestionScreen } from '@screens/ask/EditQuestionScreen';
import { PhotoViewerScreen } from '@screens/photo/PhotoViewerScreen';

/** Stack.Screen props: `{ name, component, options, getId }`. */
export const askRoutes = [
  {
    name: 'EditQuestion',
    component: EditQuestionScreen,
    options: { animation: 'slide_from_bottom' },
    getId: ({ params }) => params.questionId,
  },
  {
    name: 'PhotoViewer',
    component: PhotoViewerScreen,
    // The swipe-back gesture would compete with panning a zoomed photo.
    options: { animation: 'fade', gestureEnabled: false },
  },
];
