export { eraseDraft } from './api/draft-storage';
export { useDraft, useHasDraft } from './hooks/use-draft';
