import { serveWebExport } from '../../support/webExport.js';

/**
 * Builds one web export for all journeys and returns its teardown. PREVIEW_URL
 * skips the build and uses a running preview, such as that of `npm run dev`.
 */
export default async function setUpPreview() {
  if (process.env.PREVIEW_URL) {
    return undefined;
  }
  const preview = await serveWebExport();
  process.env.PREVIEW_URL = preview.url;
  return preview.stop;
}
