import { runScript } from '../bench/run-script.js';
import { MINUTE_MS } from '../src/infrastructure/clock.js';
import { assertNoLostWrite, assertNoOrphanedFile, assertRecovery } from './checks.js';
import { createCluster, type Cluster } from './cluster.js';
import { scenarios } from './scenarios.js';
import { createWorkload } from './workload.js';

const TIMEOUT_MS = 10 * MINUTE_MS;
const PRINTED_ERROR_COUNT = 3;

async function runScenarios(cluster: Cluster) {
  const workload = await createWorkload(cluster);
  for (const [name, runScenario] of Object.entries(scenarios)) {
    const outcome = await runScenario(cluster, workload);
    await assertRecovery(cluster, workload);
    await assertNoLostWrite(cluster, workload);
    console.log(`Passed: ${name} (${outcome})`);
  }
  await assertNoOrphanedFile(cluster);

  const { votes, submissions, photoKeys } = workload.acknowledged;
  console.log(
    `Passed: No orphaned file. All ${votes.length} votes, ${submissions.length} submissions ` +
      `and ${photoKeys.length} uploads that were acknowledged survived.`,
  );
}

await runScript(async (cleanups) => {
  console.log('Starting MySQL and two servers');
  const cluster = await createCluster(cleanups);
  await runScenarios(cluster).catch((error: unknown) => {
    const lines = cluster.errorLines.slice(-PRINTED_ERROR_COUNT);
    console.error(["The servers' last errors:", ...lines].join('\n'));
    throw error;
  });
  return 0;
}, TIMEOUT_MS);
