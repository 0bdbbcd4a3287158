export type PhotoSourceName = 'camera' | 'library';

/** What is being photographed. It selects the wording and the camera that opens first. */
export type PhotoSubject = 'pizza' | 'avatar';

export type SourceProblem = 'denied' | 'failed';
