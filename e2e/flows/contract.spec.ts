import { expect } from '@playwright/test';
import { startFakeApi } from '../../dev/fake-api/start-fake-api';
import { createContractClient } from '../support/contract-client';
import { test } from '../support/flows';
import {
  createHandle,
  createPhotoForm,
  createServerApi,
  PASSWORD,
  RECIPE,
} from '../support/server-api';

async function signInWithProviders({ callOperation, baseUrl }) {
  for (const [provider, operationId] of [
    ['apple', 'authenticateWithApple'],
    ['google', 'authenticateWithGoogle'],
  ]) {
    const identity = { provider, subject: createHandle() };
    const body = await createServerApi(baseUrl).callRoute(
      null,
      'POST /dev/identity-tokens',
      identity,
    );
    await callOperation('signOut', { session: await callOperation(operationId, { body }) });
  }
  const body = { identityToken: 'unsigned' };
  await callOperation('authenticateWithGoogle', { body, errorCode: 'identity_token_invalid' });
}

/** Returns the session of a new, verified account with a handle. */
async function createAccount({ callOperation, getMailedCode }) {
  const handle = createHandle();
  const email = `${handle}@example.com`;
  const signUp = { authMode: 'signUp', email, password: PASSWORD };
  const session = await callOperation('authenticateWithEmail', { body: signUp });
  await callOperation('authenticateWithEmail', { body: signUp, errorCode: 'email_taken' });
  await callOperation('listSubmissions', { session, errorCode: 'profile_incomplete' });
  await callOperation('checkHandle', { session, query: { h: handle } });
  await callOperation('updateAccount', {
    session,
    body: { handle: 'dough_ray' },
    errorCode: 'handle_taken',
  });
  await callOperation('updateAccount', { session, body: { handle } });
  await callOperation('verifyEmail', { session, body: { code: await getMailedCode(email) } });
  return session;
}

async function resetPassword({ callOperation, getMailedCode }) {
  const email = `${createHandle()}@example.com`;
  const signUp = { authMode: 'signUp', email, password: PASSWORD };
  const session = await callOperation('authenticateWithEmail', { body: signUp });
  await callOperation('updateAccount', { session, body: { handle: createHandle() } });
  await callOperation('sendVerificationCode', { session });
  await callOperation('sendPasswordResetCode', { body: { email } });
  const body = {
    email,
    code: await getMailedCode(email, /password reset/),
    password: 'Marinara22',
  };
  await callOperation('resetPassword', { body });
  await callOperation('resetPassword', { body, errorCode: 'code_invalid' });
  await callOperation('getAccount', { session, errorCode: 'session_invalid' });
}

/** Reads as the user whose lists have items in both data sets, so that item schemas are checked. */
async function readAsSeedUser({ callOperation }) {
  const signIn = { authMode: 'signIn', email: 'ana_bakes@example.com', password: PASSWORD };
  const session = await callOperation('authenticateWithEmail', { body: signIn });
  const params = { id: session.user.id };
  for (const operationId of [
    'getAccount',
    'getCurrentChallenge',
    'getProfile',
    'getNotificationPrefs',
  ]) {
    await callOperation(operationId, { session, params });
  }
  for (const operationId of [
    'listSubmissions',
    'listHistory',
    'getLeaderboard',
    'listNotifications',
  ]) {
    expect((await callOperation(operationId, { session, params })).items).not.toEqual([]);
  }
  const [challenge] = (await callOperation('listFinishedChallenges', { session })).items;
  await callOperation('getLeaderboard', { session, query: { challengeId: challenge.id } });
}

async function submitAndDelete({ callOperation }, session) {
  const { challenge } = await callOperation('getCurrentChallenge', { session });
  const { key } = await callOperation('uploadPhoto', { session, body: await createPhotoForm() });
  const body = { ...RECIPE, challengeId: challenge.id, photoKeys: [key] };
  const params = { id: (await callOperation('createSubmission', { session, body })).id };
  await callOperation('createSubmission', { session, body, errorCode: 'already_submitted' });
  await callOperation('getPhotoFile', { params: { key, size: 'feed' } });
  await callOperation('updateSubmission', { session, params, body: { description: null } });
  await callOperation('castVote', { session, params, errorCode: 'self_vote_forbidden' });
  const { viewer } = await callOperation('getCurrentChallenge', { session });
  const ids = viewer.newBadges.map(({ id }) => id);
  await callOperation('acknowledgeBadges', { session, body: { ids } });
  await callOperation('deleteSubmission', { session, params });
  await callOperation('getSubmission', { session, params, errorCode: 'not_found' });
}

async function voteCommentAndBlock({ callOperation }, session) {
  const [{ id, author }] = (await callOperation('listSubmissions', { session })).items;
  const params = { id };
  await callOperation('castVote', { session, params });
  await callOperation('castVote', { session, params, errorCode: 'already_voted' });
  await callOperation('deleteVote', { session, params, errorCode: 'method_not_allowed' });
  await callOperation('getSubmission', { session, params });

  const comment = await callOperation('createComment', {
    session,
    params,
    body: { body: 'Bravo!' },
  });
  expect((await callOperation('listComments', { session, params })).items.at(-1)).toEqual(comment);
  await callOperation('deleteComment', { session, params: { id: comment.id } });

  const report = { targetType: 'submission', targetId: id, reason: 'spam' };
  await callOperation('createReport', { session, body: report });
  await callOperation('blockUser', { session, body: { blockedId: author.id } });
  expect((await callOperation('listBlockedUsers', { session })).items).toEqual([author]);
  await callOperation('getSubmission', { session, params, errorCode: 'not_found' });
  await callOperation('unblockUser', { session, query: { blockedId: author.id } });
}

async function changeSettingsAndDeleteAccount({ callOperation }, session) {
  await callOperation('updateNotificationPrefs', { session, body: { votes: false } });
  await callOperation('registerPushToken', {
    session,
    body: { token: 'ab'.repeat(32), platform: 'ios' },
  });
  await callOperation('markNotificationsRead', { session, body: {} });
  await callOperation('deleteAccount', { session });
}

/** Returns the ids of the operations that the scenario left out. */
async function runScenario(baseUrl: string, getMailedCode) {
  const { callOperation, uncalledOperationIds } = createContractClient(baseUrl);
  const target = { baseUrl, callOperation, getMailedCode };
  for (const operationId of ['checkLiveness', 'checkReadiness', 'getLegal']) {
    await callOperation(operationId);
  }
  await signInWithProviders(target);
  await resetPassword(target);
  await readAsSeedUser(target);
  const session = await createAccount(target);
  await submitAndDelete(target, session);
  await voteCommentAndBlock(target, session);
  await changeSettingsAndDeleteAccount(target, session);
  return [...uncalledOperationIds];
}

test('the server answers every operation as openapi.json describes', async ({ serverUrl, api }) => {
  expect(await runScenario(serverUrl, api.waitForMailedCode)).toEqual([]);
});

test('the fake API answers every operation as openapi.json describes', async () => {
  const fakeApi = await startFakeApi({ port: 0 });
  const getMailedCode = (email) =>
    fakeApi.state.users.find((user) => user.email === email).emailCode;

  expect(await runScenario(fakeApi.baseUrl, getMailedCode).finally(fakeApi.close)).toEqual([]);
});
