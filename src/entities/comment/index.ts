export { useComments } from './hooks/use-comments';
export { useCreateComment } from './hooks/use-create-comment';
export { useDeleteComment } from './hooks/use-delete-comment';
