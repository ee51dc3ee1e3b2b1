import { readFileSync } from 'node:fs';

const SYSTEM_PROMPT = readFileSync(
  new URL('prompt.txt', import.meta.url),
  'utf8',
);

/** `images` holds the JPEG buffers to send; the question's other photos are only mentioned. */
export function buildMessages(question, images) {
  const text = formatQuestion(question, images);
  // A plain string, because text-only chat templates may reject content parts.
  const content =
    images.length === 0
      ? text
      : [{ type: 'text', text }, ...images.map(buildImagePart)];
  return [
    { role: 'system', content: SYSTEM_PROMPT },
    { role: 'user', content },
  ];
}

// The body is the only multi-line field. It comes last, so no label follows it.
function formatQuestion(question, images) {
  const lines = [`Subject: ${question.subject}`];
  if (question.familiarWith.length > 0) {
    lines.push(`Things I know well: ${question.familiarWith.join(', ')}`);
  }
  const unsentPhotoCount = question.photoUrls.length - images.length;
  if (unsentPhotoCount > 0) {
    lines.push(`Attached photos that you cannot see: ${unsentPhotoCount}`);
  }
  lines.push(`Title: ${question.title}`, 'Text:', question.body);
  return lines.join('\n');
}

// Ollama accepts data URLs only.
function buildImagePart(image) {
  return {
    type: 'image_url',
    image_url: { url: `data:image/jpeg;base64,${image.toString('base64')}` },
  };
}
