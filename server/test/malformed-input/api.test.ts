import { expect, test } from 'vitest';
import openApi from '../../openapi.json' with { type: 'json' };
import { createComment } from '../support/activity.js';
import { createSubmission } from '../support/contest.js';
import { createImage, insertPhoto } from '../support/photos.js';
import { useTestServer } from '../support/test-server.js';
import { createUsers, PASSWORD } from '../support/users.js';
import { createVariants, expectSafeReads, expectSafeWrites } from './check-requests.js';
import {
  encodeParameters,
  listBoundaryValues,
  MALFORMED_CURSORS,
  MALFORMED_JSON_VALUES,
  MALFORMED_VALUES,
  toText,
} from './values.js';

const MALFORMED_BODIES = ['', '{', 'null', '[]', '"a"', '{"__proto__":{"a":1}}', '['.repeat(5000)];
const OWN_SUBMISSION_OPERATIONS = ['updateSubmission', 'deleteSubmission'];

const server = useTestServer();

function getBodyProperties({ requestBody }) {
  const schema = requestBody?.content['application/json']?.schema;
  const name = schema?.$ref?.split('/').at(-1);
  return (name ? openApi.components.schemas[name] : schema)?.properties ?? {};
}

const operations = Object.entries(openApi.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({
    path,
    method,
    operationId: operation.operationId,
    parameters: operation.parameters ?? [],
    bodyProperties: getBodyProperties(operation),
  })),
);

/** Valid values by field name, so that a request with one malformed field gets past the others. */
async function createFixture({ operationId, path }) {
  const [user, other] = await createUsers(server, 2);
  const author = OWN_SUBMISSION_OPERATIONS.includes(operationId) ? user : other;
  const submission = await createSubmission(author);
  const comment = await createComment(user, submission);
  const { key } = await insertPhoto(server, user);
  const provider = path.endsWith('google') ? 'google' : 'apple';
  const idsByResource = { submissions: submission.id, comments: comment.id, users: other.id };
  const validValues = {
    ...(await server.local.issuer.createSignInBody({ provider, subject: 'subject' })),
    ...{ authMode: 'signUp', email: 'ana@example.com', password: PASSWORD, code: '123456' },
    ...{ handle: 'ana', h: 'ana', locale: 'en', token: 'token', platform: 'ios' },
    ...{ key, size: 'full', avatarKey: key, photoKeys: [key], ids: [comment.id] },
    ...{ challengeId: submission.challengeId, ingredients: 'Tomato', ovenType: 'grill' },
    ...{ body: 'Lovely', targetType: 'user', targetId: other.id, reason: 'spam' },
    blockedId: other.id,
  };
  return { user, validValues, pathId: idsByResource[path.split('/')[1]] };
}

/** Fields are named by their location and name, such as "query.cursor". */
function listFields({ parameters, bodyProperties }, { validValues, pathId }) {
  const parameterFields = parameters.map(({ in: location, name }) => ({
    id: `${location}.${name}`,
    validValue: name === 'id' ? pathId : validValues[name],
    candidates: [...MALFORMED_VALUES, ...(name === 'cursor' ? MALFORMED_CURSORS : [])],
  }));
  const bodyFields = Object.entries(bodyProperties).map(([name, schema]) => ({
    id: `body.${name}`,
    validValue: validValues[name],
    candidates: [...MALFORMED_JSON_VALUES, ...listBoundaryValues(schema, validValues[name])],
  }));
  return [...parameterFields, ...bodyFields];
}

function createRequest(user, { method, path }, variant) {
  const pickValues = (prefix) =>
    Object.fromEntries(
      Object.entries(variant)
        .filter(([id]) => id.startsWith(prefix))
        .map(([id, value]) => [id.slice(prefix.length), value]),
    );
  const url = path.replace(/{(\w+)}/g, (_, name) =>
    encodeURIComponent(toText(variant[`path.${name}`])),
  );
  const request = user.api[method](`${url}?${encodeParameters(pickValues('query.'))}`);
  return method === 'get' ? request : request.send(pickValues('body.'));
}

test.each(operations)('$operationId handles malformed and boundary values', async (operation) => {
  const fixture = await createFixture(operation);
  const fields = listFields(operation, fixture);
  const variants = createVariants(
    Object.fromEntries(fields.map(({ id, validValue }) => [id, validValue])),
    Object.fromEntries(fields.map(({ id, candidates }) => [id, candidates])),
  );

  const expectSafeHandling = operation.method === 'get' ? expectSafeReads : expectSafeWrites;
  await expectSafeHandling(server, variants, (variant) =>
    createRequest(fixture.user, operation, variant),
  );
});

test('every operation with a body handles a malformed one', async () => {
  const { user, pathId } = await createFixture({ path: '/submissions' });
  const variants = operations
    .filter(({ bodyProperties }) => Object.keys(bodyProperties).length > 0)
    .flatMap(({ method, path }) => MALFORMED_BODIES.map((body) => ({ method, path, body })));

  await expectSafeWrites(server, variants, ({ method, path, body }) =>
    user.api[method](path.replace('{id}', pathId)).type('json').send(body),
  );
});

test('an upload refuses a malformed multipart body', async () => {
  const [user] = await createUsers(server, 1);
  const jpeg = (await createImage().jpeg().toBuffer()).toString('latin1');
  const createPart = (name, content) =>
    `--b\r\nContent-Disposition: form-data; name="${name}"; filename="a.jpg"\r\n\r\n${content}\r\n`;
  const bodies = [
    '',
    '--b\r\n',
    '--b\r\nNo header\r\n\r\n\r\n--b--',
    createPart('photo', jpeg),
    `${createPart('photo', '')}--b--`,
    `${createPart('photo', jpeg.slice(0, 100))}--b--`,
    `${createPart('', jpeg)}--b--`,
    `${createPart('photo', jpeg).repeat(2)}--b--`,
  ];

  await expectSafeWrites(server, bodies, async (body) => {
    const request = user.api.post('/media').type('multipart/form-data; boundary=b');
    const response = await request.send(Buffer.from(body, 'latin1'));
    expect(response.ok).toBe(false);
    return response;
  });
});
