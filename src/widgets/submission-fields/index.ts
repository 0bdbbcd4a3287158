export { useSubmissionForm } from './hooks/use-submission-form';
export { FieldMessage } from './ui/field-message';
export { FormPlaceholder, FormSkeleton } from './ui/form-placeholder';
export { SubmissionFields } from './ui/submission-fields';
