import assert from 'node:assert/strict';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, it } from 'node:test';
import pidusage from 'pidusage';
import { countParallelStatuses } from '../support/accounts.js';
import { createMember } from '../support/factories.js';
import { createBlankImage, sendPhoto } from '../support/photos.js';
import { startServerProcess } from '../support/serverProcess.js';
import { createTestDatabase } from '../support/testDatabase.js';

const UPLOAD_COUNT = 20;
const MAX_UPLOAD_BYTES = 15 * 1024 * 1024;

const database = await createTestDatabase();
const uploadDirectory = await mkdtemp(join(tmpdir(), 'lamplike-uploads-'));
const server = await startServerProcess({
  DATABASE_URL: database.url,
  TMPDIR: uploadDirectory,
});
after(async () => {
  pidusage.clear();
  await server.stop();
  await database.drop();
  await rm(uploadDirectory, { recursive: true });
});

async function getResidentBytes() {
  return (await pidusage(server.pid)).memory;
}

describe('20 photos of 15 MB and 64 megapixels at once', () => {
  let countByStatus, memoryGrowthBytes;

  before(async () => {
    const member = await createMember(server);
    // One channel, which is quicker to decode.
    const jpeg = await createBlankImage(8000, 8000)
      .extractChannel(0)
      .jpeg()
      .toBuffer();
    const paddedJpeg = new Blob([Buffer.concat([jpeg], MAX_UPLOAD_BYTES)]);
    const memorySamples = [await getResidentBytes()];
    countByStatus = await countParallelStatuses(UPLOAD_COUNT, async () => {
      const response = await sendPhoto(member, paddedJpeg);
      memorySamples.push(await getResidentBytes());
      return response;
    });
    memoryGrowthBytes = Math.max(...memorySamples) - memorySamples[0];
  });

  it('are all stored', () => {
    assert.deepEqual(countByStatus, { 201: UPLOAD_COUNT });
  });

  it('take less memory than their total size', () => {
    assert.ok(
      memoryGrowthBytes < UPLOAD_COUNT * MAX_UPLOAD_BYTES,
      `Resident memory grew by ${memoryGrowthBytes} bytes.`,
    );
  });

  it('leave no temporary file', async () => {
    // A file is deleted after its response, and the process exits after that.
    await server.sendSignal('SIGTERM');
    assert.deepEqual(await readdir(uploadDirectory), []);
  });
});
