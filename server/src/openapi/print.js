import { ROUTES } from '../routes.js';
import { createOpenApiDocument } from './document.js';

console.log(JSON.stringify(createOpenApiDocument(ROUTES), null, 2));
