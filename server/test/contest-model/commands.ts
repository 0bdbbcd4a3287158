import fc from 'fast-check';
import { expect } from 'vitest';
import { startSession } from '../../src/features/auth/sessions.js';
import { createModerator } from '../support/console.js';
import { closeWeek, postSubmission, postVote } from '../support/contest.js';
import { insertPhoto } from '../support/photos.js';
import { createClient } from '../support/test-server.js';
import { createUser } from '../support/users.js';
import {
  awardSubmissionBadges,
  findSubmission,
  removeOpenVotes,
  replaceDeletedUser,
} from './model.js';

export const USER_COUNT = 5;

const userIndex = fc.nat(USER_COUNT - 1);

/** Picks among the latest submissions, so most belong to the open week and some to the last. */
const recency = fc.nat(4);
const selectSubmission = (model, index) => model.submissions.at(-1 - index);

const isReachable = (submission) => !submission.isHidden && submission.userIndex !== null;

async function setHidden({ model, moderator }, submission, isHidden) {
  if (!submission) return;
  await moderator.runAction(`/entries/${submission.id}/${isHidden ? 'hide' : 'restore'}`);
  submission.isHidden = isHidden;
  if (isReachable(submission)) awardSubmissionBadges(model, submission.userIndex);
}

/**
 * Each command sends its request, checks the status that the model predicts and updates the model.
 * `weight` is its relative frequency and `input` the arbitraries of its arguments.
 */
export const commands = {
  submit: {
    weight: 12,
    input: { userIndex, ovenType: fc.constantFrom('homeOven', 'grill', 'woodFired') },
    async run({ model, server, users }, { userIndex, ovenType }) {
      const photoKeys = [(await insertPhoto(server, users[userIndex])).key];
      const { status, body } = await postSubmission(users[userIndex], { ovenType, photoKeys });
      expect(status).toBe(findSubmission(model, userIndex) ? 409 : 201);
      if (status !== 201) return;

      const { weekNumber } = model;
      model.submissions.push({
        id: body.id,
        userIndex,
        weekNumber,
        ovenType,
        voters: new Set(),
        isHidden: false,
      });
      awardSubmissionBadges(model, userIndex);
    },
  },

  vote: {
    weight: 16,
    input: { userIndex, recency },
    async run({ model, users }, { userIndex, recency }) {
      const submission = selectSubmission(model, recency);
      if (!submission) return;

      if (!isReachable(submission)) {
        await postVote(users[userIndex], submission).expect(404);
        return;
      }

      const isForbidden =
        submission.userIndex === userIndex || submission.weekNumber !== model.weekNumber;
      const allowedStatus = submission.voters.has(model.users[userIndex]) ? 409 : 201;
      await postVote(users[userIndex], submission).expect(isForbidden ? 403 : allowedStatus);
      if (!isForbidden) submission.voters.add(model.users[userIndex]);
    },
  },

  deleteSubmission: {
    weight: 2,
    input: { recency },
    async run({ model, users }, { recency }) {
      const submission = selectSubmission(model, recency);
      if (!submission || !isReachable(submission)) return;

      const isOpen = submission.weekNumber === model.weekNumber;
      await users[submission.userIndex].api
        .delete(`/submissions/${submission.id}`)
        .expect(isOpen ? 204 : 403);
      if (isOpen) model.submissions = model.submissions.filter((other) => other !== submission);
    },
  },

  hide: {
    weight: 3,
    input: { index: fc.nat(9) },
    run: (context, { index }) => setHidden(context, selectSubmission(context.model, index), true),
  },

  restore: {
    weight: 2,
    input: { index: fc.nat(1) },
    run: (context, { index }) =>
      setHidden(
        context,
        context.model.submissions.filter(({ isHidden }) => isHidden)[index],
        false,
      ),
  },

  suspendAndReinstate: {
    weight: 2,
    input: { userIndex, isVoteFraud: fc.boolean() },
    async run({ model, moderator, server, users }, { userIndex, isVoteFraud }) {
      const user = users[userIndex];
      await moderator.runAction(`/bakers/${user.id}/suspend`, { isVoteFraud });
      await user.api.get('/me').expect(401);
      await moderator.runAction(`/bakers/${user.id}/reinstate`);
      user.api = createClient(server.url, (await startSession(server.services, user.id)).token);

      const submission = findSubmission(model, userIndex);
      if (submission) submission.isHidden = true;
      if (isVoteFraud) removeOpenVotes(model, userIndex);
    },
  },

  deleteAccount: {
    weight: 1,
    input: { userIndex },
    async run({ model, server, users }, { userIndex }) {
      await users[userIndex].api.delete('/me').expect(204);
      users[userIndex] = await createUser(server);
      replaceDeletedUser(model, userIndex);
    },
  },

  closeWeek: {
    weight: 2,
    input: {},
    async run(context) {
      await closeWeek(context.server);
      context.model.weekNumber++;
      // The previous session expired during the week.
      context.moderator = await createModerator(context.server);
    },
  },
};

export const commandArbitrary = fc.oneof(
  ...Object.entries(commands).map(([name, { weight, input }]) => ({
    weight,
    arbitrary: fc.record({ name: fc.constant(name), input: fc.record(input) }),
  })),
);
