import { randomBytes } from 'node:crypto';
import { buildSubmission } from '../fixtures/builders';
import { buildPhoto } from '../fixtures/photos';
import { ProblemError } from '../problem';
import {
  findOpenSubmission,
  getOpenChallenge,
  getPage,
  getServerTime,
  hasVoted,
  listVisibleSubmissions,
  requireSubmission,
} from '../queries';
import type { Router } from '../router';
import { toHistoryItem, toSubmission, toUserSummary } from '../serializers';
import type { FakeState, FakeSubmission, FakeUser, Schemas } from '../state';

function requireOpenChallenge(state: FakeState, challengeId: string): Schemas['Challenge'] {
  const challenge = getOpenChallenge(state);
  if (challenge?.id !== challengeId) throw new ProblemError('challenge_closed');
  return challenge;
}

function requireEditableSubmission(state: FakeState, viewer: FakeUser, id: string) {
  const submission = requireSubmission(state, viewer, id);
  if (submission.author.id !== viewer.id) throw new ProblemError('not_found');
  requireOpenChallenge(state, submission.challengeId);
  return submission;
}

function requireUpload(state: FakeState, key: string): Schemas['Photo'] {
  const photo = state.uploads.find((upload) => upload.key === key);
  if (!photo) throw new ProblemError('media_not_found');
  return photo;
}

function createSubmission(state: FakeState, viewer: FakeUser, body: Schemas['SubmissionCreate']) {
  const { photoKeys, ...fields } = body;
  const { weekNumber, closesAt } = requireOpenChallenge(state, body.challengeId);
  if (findOpenSubmission(state, viewer.id)) throw new ProblemError('already_submitted');
  const submission = buildSubmission({
    ...fields,
    weekNumber,
    closesAt,
    author: toUserSummary(viewer),
    photos: photoKeys.map((key) => requireUpload(state, key)),
    createdAt: getServerTime(state),
  });
  state.uploads = state.uploads.filter(({ key }) => !photoKeys.includes(key));
  state.submissions.push(submission);
  viewer.history.unshift(toHistoryItem(submission));
  return submission;
}

export function deleteSubmission(state: FakeState, id: string) {
  const isUnrelated = ({ submissionId }: { submissionId: string }) => submissionId !== id;
  state.submissions = state.submissions.filter((submission) => submission.id !== id);
  state.votes = state.votes.filter(isUnrelated);
  state.comments = state.comments.filter(isUnrelated);
  for (const user of state.users) user.history = user.history.filter(isUnrelated);
  for (const [challengeId, rows] of Object.entries(state.leaderboards)) {
    state.leaderboards[challengeId] = rows.filter(isUnrelated);
  }
}

export function addSubmissionRoutes(router: Router, state: FakeState) {
  router.addSessionRoute('post', '/media', () => {
    const seedPhoto = buildPhoto(state.uploads.length % 2 === 0 ? 'bianca-1' : 'bianca-2');
    const photo = { ...seedPhoto, key: `${seedPhoto.key}_${randomBytes(8).toString('hex')}` };
    state.uploads.push(photo);
    return photo;
  });

  router.addRoute('get', '/submissions', ({ viewer, query }) => {
    const challengeId = query.challengeId ?? getOpenChallenge(state)?.id;
    const isOwn = ({ author }: FakeSubmission) => Number(author.id === viewer.id);
    const submissions = listVisibleSubmissions(state, viewer)
      .filter((submission) => submission.challengeId === challengeId)
      .sort((a, b) =>
        query.order === 'newest' ? b.createdAt.localeCompare(a.createdAt) : isOwn(b) - isOwn(a),
      )
      .map((submission) => toSubmission(state, viewer, submission));
    return getPage(state, submissions, query.cursor);
  });

  router.addRoute('post', '/submissions', ({ viewer, body }) =>
    toSubmission(state, viewer, createSubmission(state, viewer, body)),
  );

  router.addRoute('get', '/submissions/{id}', ({ viewer, id }) =>
    toSubmission(state, viewer, requireSubmission(state, viewer, id)),
  );

  router.addRoute('patch', '/submissions/{id}', ({ viewer, id, body }) =>
    toSubmission(state, viewer, Object.assign(requireEditableSubmission(state, viewer, id), body)),
  );

  router.addRoute('delete', '/submissions/{id}', ({ viewer, id }) =>
    deleteSubmission(state, requireEditableSubmission(state, viewer, id).id),
  );

  router.addRoute('post', '/submissions/{id}/votes', ({ viewer, id }) => {
    const submission = requireSubmission(state, viewer, id);
    requireOpenChallenge(state, submission.challengeId);
    if (submission.author.id === viewer.id) throw new ProblemError('self_vote_forbidden');
    if (!viewer.isEmailVerified) throw new ProblemError('email_unverified');
    if (hasVoted(state, viewer, id)) throw new ProblemError('already_voted');
    state.votes.push({ submissionId: id, voterId: viewer.id });
    submission.voteCount += 1;
    return { voteCount: submission.voteCount };
  });

  router.addRoute('delete', '/submissions/{id}/votes', () => {
    throw new ProblemError('method_not_allowed');
  });
}
