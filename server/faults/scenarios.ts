import assert from 'node:assert/strict';
import { rename, rm, writeFile } from 'node:fs/promises';
import { sql } from 'kysely';
import { pickItem } from '../bench/data-set.js';
import { waitUntil } from '../bench/deployment.js';
import { assertQuickRefusal, assertSingleAwards } from './checks.js';
import type { Cluster } from './cluster.js';
import { injectDuringWrites, type Workload } from './workload.js';

/** Injects a fault, removes it again, and returns a description of what it observed. */
type Scenario = (cluster: Cluster, workload: Workload) => Promise<string>;

async function killServerDuring(
  cluster: Cluster,
  sendWrite: () => Promise<number>,
  successCount: number,
) {
  const outcome = await injectDuringWrites(sendWrite, successCount, () =>
    cluster.servers[0].stop(),
  );
  cluster.servers[0] = await cluster.startServer();
  return outcome;
}

const killMysql: Scenario = async ({ mysql }, { castVote }) => {
  const interruption = await injectDuringWrites(castVote, 200, mysql.kill);
  const refusal = await assertQuickRefusal(castVote, 200);
  await mysql.restart();
  return `${interruption}; ${refusal}`;
};

const suspendMysql: Scenario = async ({ mysql }, { castVote }) => {
  mysql.suspend();
  return assertQuickRefusal(castVote, 200).finally(mysql.resume);
};

/** A file in the directory's stead fails each access, even for root. */
const failStorage: Scenario = async ({ mediaDirectory, users }, workload) => {
  const { acknowledged, sendRequest, submitPhoto, castVote } = workload;
  const backupDirectory = `${mediaDirectory}-backup`;
  await rename(mediaDirectory, backupDirectory);
  await writeFile(mediaDirectory, '');

  const refusal = await assertQuickRefusal(submitPhoto, 2);
  const photoPath = `/media/${pickItem(acknowledged.photoKeys, 0)}/feed`;
  assert.equal((await sendRequest(pickItem(users, 0), 'GET', photoPath)).status, 503);
  assert.equal(await castVote(), 201, 'A vote failed, though it needs no storage');

  await rm(mediaDirectory);
  await rename(backupDirectory, mediaDirectory);
  return refusal;
};

/** A lock on the users stops the close after it has written the ranks and before the awards. */
const killServersDuringClose: Scenario = async (cluster) => {
  const { database, servers } = cluster;
  const blockedAwards = sql`
    SELECT 1 FROM information_schema.processlist
    WHERE id != CONNECTION_ID() AND time >= 1 AND info REGEXP 'point_events|totalPoints'`;

  await database.transaction().execute(async (transaction) => {
    await transaction.selectFrom('users').select('locale').forUpdate().execute();
    await database
      .updateTable('challenges')
      .set({ closesAt: new Date() })
      .where('status', '=', 'open')
      .execute();
    await waitUntil(
      'the close waits for the lock',
      async () => (await blockedAwards.execute(database)).rows.length > 0,
    );
    await Promise.all(servers.map((server) => server.stop()));
  });

  [servers[0], servers[1]] = await Promise.all([cluster.startServer(), cluster.startServer()]);
  await assertSingleAwards(cluster);
  return 'awards and result notifications exist once';
};

/** In the order of the run: the uploads create what the votes need, and the close ends the week. */
export const scenarios: Record<string, Scenario> = {
  'Server killed during uploads': (cluster, { submitPhoto }) =>
    killServerDuring(cluster, submitPhoto, 10),
  'Server killed during votes': (cluster, { castVote }) => killServerDuring(cluster, castVote, 200),
  'MySQL killed during votes': killMysql,
  'MySQL suspended': suspendMysql,
  'Storage unavailable': failStorage,
  'Both servers killed during the close': killServersDuringClose,
};
