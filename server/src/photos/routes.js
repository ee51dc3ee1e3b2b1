import { stringSchema } from '@lamplike/rules';
import * as z from 'zod';
import { ACCESS } from '../http/access.js';
import { readPhotoUpload } from './multipart.js';
import { getPhoto } from './read.js';
import { uploadPhoto } from './upload.js';

function sendJpeg(response, jpeg) {
  response.set({
    'Content-Type': 'image/jpeg',
    'Content-Security-Policy': "default-src 'none'; sandbox",
    // The app's image cache is cleared at sign-out; the phone's HTTP cache is not.
    'Cache-Control': 'private, no-store',
  });
  response.send(jpeg);
}

export const photoRoutes = [
  {
    method: 'post',
    path: '/photos',
    summary: 'Upload a JPEG or PNG photo',
    access: ACCESS.writer,
    rateLimit: 'photos',
    readBody: readPhotoUpload,
    body: z.object({ photo: stringSchema.meta({ format: 'binary' }) }),
    status: 201,
    response: z.object({ url: z.string(), width: z.int(), height: z.int() }),
    handle: (services, { viewer, body }) =>
      uploadPhoto(services, viewer, body.photo),
  },
  {
    method: 'get',
    path: '/photos/:id',
    summary: 'Get a photo or its thumbnail, as JPEG',
    access: ACCESS.member,
    params: z.object({ id: z.uuid() }),
    query: z.object({ size: z.enum(['full', 'thumb']).default('full') }),
    responseType: 'image/jpeg',
    sendResult: sendJpeg,
    handle: (services, { viewer, params, query }) =>
      getPhoto(services, viewer, params.id, query.size),
  },
];
