import { randomBytes } from 'node:crypto';

export function postComment(user, submission, fields) {
  return user.api.post(`/submissions/${submission.id}/comments`).send(fields);
}

export async function createComment(user, submission, body = 'Lovely crust') {
  return (await postComment(user, submission, { body }).expect(201)).body;
}

export async function listNotifications(user) {
  return (await user.api.get('/notifications').expect(200)).body;
}

/** Returns the token. */
export async function registerPushToken(
  user,
  token = randomBytes(32).toString('hex'),
  platform = 'ios',
) {
  await user.api.put('/me/push-token').send({ token, platform }).expect(204);
  return token;
}

export function getPushes(server, user) {
  return server.local.pushSender.messages.filter(({ data }) => data.userId === user.id);
}

/** Delivers the queued mail and returns the code in the latest one. */
export async function receiveCode(server) {
  await server.runJobs();
  return /\d{6}/.exec(server.local.smtpSink.messages.at(-1).text)[0];
}
