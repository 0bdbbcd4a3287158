import type { Insertable } from 'kysely';
import type { Clock } from '../../infrastructure/clock.js';
import {
  runTransaction,
  type Tables,
  type Transaction,
} from '../../infrastructure/database/database.js';
import type { Services } from '../../services.js';

type AuditEvent = Omit<Insertable<Tables['audit_events']>, 'moderatorId' | 'createdAt'>;

/** What a moderator's action runs in. Its audit events commit with its changes. */
export type ModerationContext = {
  transaction: Transaction;
  clock: Clock;
  recordEvent: (event: AuditEvent) => Promise<void>;
};

export async function runModeration(
  { database, clock, rankingCache }: Services,
  moderatorId: string,
  action: (context: ModerationContext) => Promise<void>,
) {
  await runTransaction(database, (transaction) =>
    action({
      transaction,
      clock,
      async recordEvent(event) {
        await transaction
          .insertInto('audit_events')
          .values({ ...event, moderatorId, createdAt: clock.now() })
          .execute();
      },
    }),
  );
  rankingCache.clear();
}
