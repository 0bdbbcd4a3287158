import { createPermissionService } from '@/modules/permissions';

function createService(response) {
  const readResponse = async () => response;
  return createPermissionService(readResponse, readResponse);
}

test.each([
  ['granted', { granted: true, canAskAgain: true }],
  ['undetermined', { granted: false, canAskAgain: true }],
  ['denied', { granted: false, canAskAgain: false }],
])('reads %s from %j', async (expectedStatus, response) => {
  expect(await createService(response).getPermission()).toBe(expectedStatus);
});

test('a refused prompt is denied even when Android would prompt again', async () => {
  const service = createService({ granted: false, canAskAgain: true });
  expect(await service.requestPermission()).toBe('denied');
});
