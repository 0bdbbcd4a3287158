import { z } from 'zod';

/** A redirect names its notice in the query, so a link can show no text but these. */
const NOTICES = {
  hidden: 'Hidden for everyone. You can restore it from the Hidden page.',
  restored: 'Restored. Everyone can see it again.',
  dismissed: 'Reports dismissed.',
  suspended: 'Suspended and signed out.',
  votesRemoved: 'Suspended, and their votes of this week are removed.',
  reinstated: 'Reinstated. A hidden entry stays hidden until you restore it.',
  handleReset: 'Handle reset. The baker can choose a new one in Settings.',
  avatarReset: 'Profile photo removed.',
  accountDeleted: 'Account deleted.',
  weekSaved: 'Week saved.',
};

export type NoticeName = keyof typeof NOTICES;

export const noticeSchema = z
  .string()
  .transform((name) => new Map(Object.entries(NOTICES)).get(name))
  .optional()
  .catch(undefined);
