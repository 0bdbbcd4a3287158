import { sql } from 'kysely';
import type { Database } from '../src/infrastructure/database/database.js';

/** Returns each stored counter that differs from the rows that it counts. */
export async function listCounterMismatches(database: Database) {
  const { rows } = await sql<{ counter: string; id: string }>`
    SELECT 'voteCount' AS counter, id FROM submissions
    WHERE voteCount != (SELECT COUNT(*) FROM votes WHERE submissionId = submissions.id)
    UNION ALL SELECT 'commentCount', id FROM submissions
    WHERE commentCount != (SELECT COUNT(*) FROM comments WHERE submissionId = submissions.id AND NOT comments.hidden)
    UNION ALL SELECT 'submissionCount', id FROM challenges
    WHERE submissionCount != (SELECT COUNT(*) FROM submissions WHERE challengeId = challenges.id AND NOT hidden)
    UNION ALL SELECT 'totalPoints', id FROM users
    WHERE totalPoints != (SELECT COALESCE(SUM(points), 0) FROM point_events WHERE userId = users.id)
  `.execute(database);
  return rows;
}
