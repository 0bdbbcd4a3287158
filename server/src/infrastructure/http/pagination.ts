import { z } from 'zod';

export function encodeCursor(position: unknown) {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

function decodeCursor(cursor: string): unknown {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return undefined;
  }
}

/** An optional, opaque query parameter that parses to the position of the previous page's end. */
export function createCursorSchema<Position>(positionSchema: z.ZodType<Position>) {
  return z
    .string()
    .transform((cursor, context) => {
      const result = positionSchema.safeParse(decodeCursor(cursor));
      if (!result.success) context.addIssue('Must be the nextCursor of a previous page');
      return result.data;
    })
    .optional();
}

export const integerCursorSchema = createCursorSchema(z.uint32());

export function createListSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Expects the result of a query limited to `pageSize + 1`; the extra row signals another page. */
export function toPage<Row, Item>(
  rows: Row[],
  pageSize: number,
  getPosition: (row: Row) => unknown,
  toItem: (row: Row) => Item,
) {
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return {
    items: rows.slice(0, pageSize).map(toItem),
    nextCursor: lastRow === undefined ? null : encodeCursor(getPosition(lastRow)),
  };
}
