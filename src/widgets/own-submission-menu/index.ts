export { OwnSubmissionMenu } from './ui/own-submission-menu';
