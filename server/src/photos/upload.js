import sql from 'sql-template-tag';
import { encodePhoto } from './encode.js';
import { formatPhotoUrl } from './photoUrl.js';

export async function uploadPhoto({ database, clock }, viewer, filePath) {
  const { image, thumbnail, width, height } = await encodePhoto(filePath);
  const { id } = await database.queryRow(sql`
    INSERT INTO photos (uploader_id, image, thumbnail, created_at)
    VALUES (${viewer.id}, ${image}, ${thumbnail}, ${clock.now()})
    RETURNING id`);
  return { url: formatPhotoUrl(id), width, height };
}
