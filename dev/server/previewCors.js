import cors from 'cors';

// Chromium's upper limit.
const PREFLIGHT_MAX_AGE_SECONDS = 7200;

/** Returns middleware that lets the browser preview on `previewPort` call the API. */
export function createPreviewCors(previewPort) {
  return cors({
    origin: [
      `http://localhost:${previewPort}`,
      `http://127.0.0.1:${previewPort}`,
    ],
    exposedHeaders: ['Date', 'Retry-After'],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
}
