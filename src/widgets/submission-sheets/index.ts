export { SubmissionSheets, type SubmissionSheet } from './ui/submission-sheets';
export { VoteButton } from './ui/vote-button';
