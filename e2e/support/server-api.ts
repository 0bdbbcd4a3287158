import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';

export const PASSWORD = 'Fornada1';
export const PHOTO_PATH = 'server/dev/seed/photos/margherita-1.jpg';
export const RECIPE = {
  ingredients: 'Tipo 00, San Marzano, fior di latte, basil',
  ovenType: 'woodFired',
  description: 'Two days of cold proof, ninety seconds in the oven.',
};

export type ServerApi = ReturnType<typeof createServerApi>;

export function createHandle() {
  return `baker_${randomBytes(4).toString('hex')}`;
}

export async function createPhotoForm() {
  const form = new FormData();
  form.append('photo', new Blob([await readFile(PHOTO_PATH)], { type: 'image/jpeg' }), 'pizza.jpg');
  return form;
}

/** Sends `body` as multipart when it is a FormData, and as JSON otherwise. */
export function sendRequest(url: string, { method, token, body }) {
  const isJson = body !== undefined && !(body instanceof FormData);
  return fetch(url, {
    method,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(isJson && { 'Content-Type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
}

/** Arranges a flow's data over HTTP. Users are sessions: `{ token, user }`. */
export function createServerApi(serverUrl: string) {
  /** `route` is a method and a path, such as `GET /me`. Rejects on an error status. */
  async function callRoute(session, route: string, body?) {
    const [method, path] = route.split(' ');
    const response = await sendRequest(serverUrl + path, { method, token: session?.token, body });
    const text = await response.text();
    if (!response.ok) throw new Error(`${route} responded ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }

  async function setHandle(session, handle: string) {
    return { ...session, user: await callRoute(session, 'PATCH /me', { handle }) };
  }

  /** Creates a Google account, which needs no mailed code. Its subject equals its handle. */
  async function createUser() {
    const handle = createHandle();
    const identity = { provider: 'google', subject: handle, email: `${handle}@example.com` };
    const credential = await callRoute(null, 'POST /dev/identity-tokens', identity);
    return setHandle(await callRoute(null, 'POST /auth/google', credential), handle);
  }

  async function createEmailUser() {
    const handle = createHandle();
    const body = { authMode: 'signUp', email: `${handle}@example.com`, password: PASSWORD };
    return setHandle(await callRoute(null, 'POST /auth/email', body), handle);
  }

  function signInWithEmail(handle: string) {
    const body = { authMode: 'signIn', email: `${handle}@example.com`, password: PASSWORD };
    return callRoute(null, 'POST /auth/email', body);
  }

  async function getOpenChallenge(session) {
    return (await callRoute(session, 'GET /challenges/current')).challenge;
  }

  /** Acknowledges the badges that it earns, so that no celebration covers the author's screen. */
  async function createSubmission(author) {
    const { id: challengeId } = await getOpenChallenge(author);
    const { key } = await callRoute(author, 'POST /media', await createPhotoForm());
    const body = { ...RECIPE, challengeId, photoKeys: [key] };
    const submission = await callRoute(author, 'POST /submissions', body);
    const { viewer } = await callRoute(author, 'GET /challenges/current');
    const ids = viewer.newBadges.map(({ id }) => id);
    await callRoute(author, 'POST /me/badge-acknowledgements', { ids });
    return submission;
  }

  /** Casts each vote as a new user. */
  async function addVotes(submission, voteCount: number) {
    const castVote = async () =>
      callRoute(await createUser(), `POST /submissions/${submission.id}/votes`);
    await Promise.all(Array.from({ length: voteCount }, castVote));
  }

  /** Polls `path` until one of its `items` satisfies `predicate`, and returns that item. */
  async function waitForItem(path: string, predicate) {
    const findItem = async () => (await callRoute(null, `GET ${path}`)).items.findLast(predicate);
    await expect.poll(findItem, { message: `an item of ${path}` }).toBeDefined();
    return findItem();
  }

  async function waitForMailedCode(email: string, subjectPattern = /Fornada code/) {
    const path = `/dev/mail?to=${encodeURIComponent(email)}`;
    const mail = await waitForItem(path, ({ subject }) => subjectPattern.test(subject));
    return mail.subject.match(/\d{6}/)[0];
  }

  function waitForPush({ user }, type: string) {
    return waitForItem(`/dev/pushes?userId=${user.id}`, ({ data }) => data.type === type);
  }

  function setClock(timeMs: number) {
    return callRoute(null, 'PUT /dev/clock', { now: new Date(timeMs).toISOString() });
  }

  return {
    callRoute,
    createUser,
    createEmailUser,
    signInWithEmail,
    getOpenChallenge,
    createSubmission,
    addVotes,
    waitForMailedCode,
    waitForPush,
    setClock,
  };
}
