import { sql } from 'kysely';
import { z } from 'zod';
import { getCanonicalEmail } from '../../features/auth/email-accounts.js';
import type { Database } from '../../infrastructure/database/database.js';
import { Avatar, TimeAgo } from '../components/labels.js';
import { Layout } from '../components/layout.js';
import { PagedList } from '../components/lists.js';
import { definePage } from '../define-page.js';
import { formatUserName } from '../format.js';
import { selectUsers } from '../queries/content.js';
import { pageNumberSchema, readPage } from '../queries/paging.js';

const inputSchema = z.object({
  page: pageNumberSchema,
  search: z.string().trim().catch(''),
  suspended: z.stringbool().catch(false),
});

function selectMatchingUsers(
  database: Database,
  { search, suspended }: z.output<typeof inputSchema>,
) {
  let query = selectUsers(database)
    .select('createdAt')
    .where('deletedAt', 'is', null)
    .orderBy('createdAt', 'desc')
    .orderBy('id');
  if (suspended) query = query.where('suspendedAt', 'is not', null);

  const term = search.replace(/^@/, '').toLowerCase();
  if (term.includes('@')) {
    return query.where((eb) =>
      eb.or([eb(sql`LOWER(email)`, '=', term), eb('authSubject', '=', getCanonicalEmail(term))]),
    );
  }
  // Unlike LIKE, INSTR gives no meaning to the % and _ in a search term.
  return term ? query.where(sql`INSTR(handle, ${term})`, '>', 0) : query;
}

export const bakersPage = definePage('/bakers', inputSchema, async (input, { database }) => {
  const page = await readPage(selectMatchingUsers(database, input), input.page);
  return (
    <Layout title="Bakers" section="Bakers" lead="Newest accounts first.">
      <form class="row search" role="search">
        <label class="field">
          Handle or email
          <input type="search" name="search" value={input.search} autocapitalize="none" />
        </label>
        <label class="checkbox">
          <input type="checkbox" name="suspended" checked={input.suspended} /> Suspended only
        </label>
        <button class="button primary">Search</button>
      </form>
      <PagedList page={page} emptyText="No bakers found.">
        <ul class="card rows">
          {page.rows.map((user) => (
            <li>
              <a class="row-link" href={`/console/bakers/${user.userId}`}>
                <Avatar user={user} />
                <div>
                  <strong>{formatUserName(user)}</strong>{' '}
                  {user.suspendedAt && <span class="tag alert">Suspended</span>}
                  <p class="secondary">
                    Joined <TimeAgo time={user.createdAt} />
                  </p>
                </div>
              </a>
            </li>
          ))}
        </ul>
      </PagedList>
    </Layout>
  );
});
