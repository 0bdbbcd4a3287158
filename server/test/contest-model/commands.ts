import fc from 'fast-check';
import { expect } from 'vitest';
import { closeWeek, postSubmission, postVote } from '../support/contest.js';
import { awardSubmissionBadges, findSubmission } from './model.js';

export const USER_COUNT = 5;

const userIndex = fc.nat(USER_COUNT - 1);

/** Picks among the latest submissions, so most belong to the open week and some to the last. */
const recency = fc.nat(4);
const pickSubmission = (model, index) => model.submissions.at(-1 - index);

/**
 * Each command sends its request, checks the status that the model predicts and updates the model.
 * `weight` is its relative frequency and `input` the arbitraries of its arguments.
 */
export const commands = {
  submit: {
    weight: 8,
    input: { userIndex, ovenType: fc.constantFrom('homeOven', 'grill', 'woodFired') },
    async run({ model, users }, { userIndex, ovenType }) {
      const { status, body } = await postSubmission(users[userIndex], { ovenType });
      expect(status).toBe(findSubmission(model, userIndex) ? 409 : 201);
      if (status !== 201) return;

      const { weekNumber } = model;
      model.submissions.push({
        id: body.id,
        userIndex,
        weekNumber,
        ovenType,
        voterIndexes: new Set(),
      });
      awardSubmissionBadges(model, userIndex);
    },
  },

  vote: {
    weight: 10,
    input: { userIndex, recency },
    async run({ model, users }, { userIndex, recency }) {
      const submission = pickSubmission(model, recency);
      if (!submission) return;

      const isForbidden =
        submission.userIndex === userIndex || submission.weekNumber !== model.weekNumber;
      const allowedStatus = submission.voterIndexes.has(userIndex) ? 409 : 201;
      await postVote(users[userIndex], submission).expect(isForbidden ? 403 : allowedStatus);
      if (!isForbidden) submission.voterIndexes.add(userIndex);
    },
  },

  deleteSubmission: {
    weight: 2,
    input: { recency },
    async run({ model, users }, { recency }) {
      const submission = pickSubmission(model, recency);
      if (!submission) return;

      const isOpen = submission.weekNumber === model.weekNumber;
      await users[submission.userIndex].api
        .delete(`/submissions/${submission.id}`)
        .expect(isOpen ? 204 : 403);
      if (isOpen) model.submissions = model.submissions.filter((other) => other !== submission);
    },
  },

  closeWeek: {
    weight: 1,
    input: {},
    async run({ model, server }) {
      await closeWeek(server);
      model.weekNumber++;
    },
  },
};

export const commandArbitrary = fc.oneof(
  ...Object.entries(commands).map(([name, { weight, input }]) => ({
    weight,
    arbitrary: fc.record({ name: fc.constant(name), input: fc.record(input) }),
  })),
);
