export { useSubmissionForm } from './hooks/use-submission-form';
export { FormPlaceholder, FormSkeleton } from './ui/form-placeholder';
export { SubmissionFields } from './ui/submission-fields';
