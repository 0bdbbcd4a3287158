import { AxiosError } from 'axios';
import { callApi } from '@/shared/api/call-api';
import { httpClient } from '@/shared/api/http-client';
import { showToast } from '@/shared/components/toast';
import { endSession, getSession, startSession } from '@/shared/session/session-store';

jest.mock('@/shared/components/toast', () => ({ showToast: jest.fn() }));

httpClient.defaults.adapter = async (config) => {
  const response = { status: 401, data: { code: 'session_invalid' }, headers: {} };
  throw new AxiosError('Unauthorized', undefined, config, undefined, response);
};

const signIn = (token) => startSession({ token, user: { id: 'ana', handle: 'ana' } });
const sendRejectedRequest = () => callApi('get', '/me').catch(() => undefined);

beforeEach(() => {
  jest.clearAllMocks();
  signIn('first');
});

test('a 401 tells the user that they were signed out', async () => {
  await sendRejectedRequest();
  expect(showToast).toHaveBeenCalledWith('You’ve been signed out. Please sign in again.');
});

test('a 401 for an earlier token keeps the newer session', async () => {
  const request = sendRejectedRequest();
  signIn('second');
  await request;
  expect(getSession()?.token).toBe('second');
});

test('a 401 after a sign-out shows no message', async () => {
  endSession();
  await sendRejectedRequest();
  expect(showToast).not.toHaveBeenCalled();
});
