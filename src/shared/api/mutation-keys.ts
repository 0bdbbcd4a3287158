/** The keys of the mutations that other features observe. */
export const mutationKeys = {
  castVote: ['cast-vote'],
  createSubmission: ['create-submission'],
} as const;
