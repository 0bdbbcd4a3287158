import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { generateOpenApiDocument } from '../../src/api/openapi.js';

const document = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

test('openapi.json is current; otherwise run npm run generate:openapi', () => {
  expect(document).toEqual(JSON.parse(JSON.stringify(generateOpenApiDocument())));
});

test('the input limits are published', () => {
  const { SubmissionCreate, PhotoUpload } = document.components.schemas;

  expect(SubmissionCreate.properties).toMatchObject({
    photoKeys: { minItems: 1, maxItems: 4 },
    ingredients: { minLength: 1, maxLength: 500 },
    description: { maxLength: 1000 },
  });
  expect(PhotoUpload.properties.photo).toMatchObject({
    'x-max-bytes': 5_242_880,
    'x-max-dimension': 2048,
  });
});
