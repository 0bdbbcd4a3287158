import type { InferResult } from 'kysely';
import type { Database } from '../../infrastructure/database/database.js';
import { USER_COLUMNS } from './content.js';

export function selectAuditEvents(database: Database) {
  return database
    .selectFrom('audit_events')
    .innerJoin('moderators', 'moderators.id', 'audit_events.moderatorId')
    .leftJoin('users', 'users.id', 'audit_events.targetUserId')
    .select(['action', 'targetType', 'targetId', 'detail', 'audit_events.createdAt'])
    .select(['moderators.email as moderatorEmail', ...USER_COLUMNS])
    .orderBy('audit_events.id', 'desc');
}

export type AuditRow = InferResult<ReturnType<typeof selectAuditEvents>>[number];
