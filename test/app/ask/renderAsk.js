import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressElement, renderApp, restartApp } from '../renderApp';
import { buildQuestion } from '../thread/builders';

export const POST_REQUEST = 'POST /questions';
export const TITLE_LABEL = 'What don’t you get?';
export const QUESTION = buildQuestion();

export function pressLabel(label) {
  return pressElement(screen.getByLabelText(label));
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Mounts the app with a valid question typed into Ask. */
export async function renderFilledAsk() {
  const app = await openAsk(renderApp);
  await typeText(TITLE_LABEL, QUESTION.title);
  await typeText('Where do you get stuck?', QUESTION.body);
  await pressLabel('Physics');
  return app;
}

export function restartAsk(viewer) {
  return openAsk(restartApp, viewer);
}

async function openAsk(mountApp, viewer) {
  const photos = {
    pickPhotos: jest.fn().mockResolvedValue(['a.jpg']),
    getFileUri: async fileName => `file:///${fileName}`,
    uploadFile: jest.fn(async fileName =>
      buildUploadResponse(`/photos/${fileName}`),
    ),
    deleteFile: jest.fn().mockResolvedValue(),
  };
  const app = await mountApp({ viewer, services: { photos } });
  await pressLabel('Ask');
  return { ...app, photos };
}

export function buildUploadResponse(url) {
  return { status: 201, data: JSON.stringify({ url }) };
}
