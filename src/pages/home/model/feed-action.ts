import type { Schemas } from '@/shared/api/schemas';

/** What a feed card asks the list's shared sheets to open. */
export type FeedAction = 'details' | 'vote' | 'menu';

export type FeedActionHandler = (action: FeedAction, submission: Schemas['Submission']) => void;
