export { useProfile, useSubmissionHistory } from './hooks/use-profile';
export { formatHandle } from './model/handle';
export { Avatar } from './ui/avatar';
