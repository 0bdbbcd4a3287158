import { writeFile } from 'node:fs/promises';
import { generateOpenApiDocument } from '../src/api/openapi.js';

const json = JSON.stringify(generateOpenApiDocument(), null, 2);
await writeFile(new URL('../openapi.json', import.meta.url), `${json}\n`);
