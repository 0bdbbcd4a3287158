export { eraseDraft } from './api/draft-storage';
export { useDraft, useHasDraft } from './hooks/use-draft';
export { useDraftCleanup } from './hooks/use-draft-cleanup';
export { useDraftEditor, type DraftEditor } from './hooks/use-draft-editor';
export { useSubmitDraft, type DraftUpload } from './hooks/use-submit-draft';
export { hasContent, type Draft } from './model/draft';
