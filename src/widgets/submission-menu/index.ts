export { SubmissionMenu } from './ui/submission-menu';
