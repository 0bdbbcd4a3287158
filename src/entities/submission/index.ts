export type { FeedOrder } from './api/submission-api';
export { useCastVote } from './hooks/use-cast-vote';
export { useDeleteSubmission } from './hooks/use-delete-submission';
export { useFeed } from './hooks/use-feed';
export { useSubmission } from './hooks/use-submission';
export { useUpdateSubmission } from './hooks/use-update-submission';
export { OVEN_TYPES } from './model/oven-types';
export { storeSubmission, updateCachedSubmission } from './model/submission-cache';
