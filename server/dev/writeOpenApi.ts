import { writeFile } from 'node:fs/promises';
import { buildOpenApiDocument } from '../src/http/openApi.ts';
import { resolveServerPath } from '../src/paths.ts';
import { routes } from '../src/routes.ts';

const json = JSON.stringify(buildOpenApiDocument(routes), null, 2);
await writeFile(resolveServerPath('openapi.json'), `${json}\n`);
