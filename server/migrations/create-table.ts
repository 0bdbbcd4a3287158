import { sql, type Kysely } from 'kysely';

export const UUID = 'CHAR(36) CHARACTER SET ascii COLLATE ascii_bin';
export const SHA256_HEX = 'CHAR(64) CHARACTER SET ascii COLLATE ascii_bin';
export const PHOTO_KEY = 'CHAR(32) CHARACTER SET ascii COLLATE ascii_bin';

/** Uses utf8mb4_bin: the default collations treat distinct emoji and accented letters as equal. */
export async function createTable(database: Kysely<unknown>, name: string, definition: string) {
  await sql`
    CREATE TABLE ${sql.table(name)} (${sql.raw(definition)})
    ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin
  `.execute(database);
}
