import type { SelectQueryBuilder } from 'kysely';
import { z } from 'zod';

const PAGE_SIZE = 25;

export const pageNumberSchema = z.coerce.number().int().min(1).max(100_000).catch(1);

export type Page<Row> = { rows: Row[]; pageNumber: number; offset: number; hasNextPage: boolean };

export async function readPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  pageNumber: number,
  pageSize = PAGE_SIZE,
) {
  const offset = (pageNumber - 1) * pageSize;
  const rows = await query
    .limit(pageSize + 1)
    .offset(offset)
    .execute();
  return { rows: rows.slice(0, pageSize), pageNumber, offset, hasNextPage: rows.length > pageSize };
}
