import { hash } from '@node-rs/argon2';
import { findOpenChallenge } from '../../src/features/challenges/challenges.js';
import { getWeekStart } from '../../src/features/challenges/schedule.js';
import { storePhoto } from '../../src/features/media/photos.js';
import { createSubmission } from '../../src/features/submissions/submission-writes.js';
import { createUser, updateAccount } from '../../src/features/users/accounts.js';
import { addMilliseconds, WEEK_MS } from '../../src/infrastructure/clock.js';
import { runTransaction } from '../../src/infrastructure/database/database.js';
import { drainQueue } from '../../src/jobs/outbox-worker.js';
import { runScheduler } from '../../src/jobs/scheduler.js';
import type { Services } from '../../src/services.js';
import {
  getUser,
  seedComment,
  seedUnreadActivity,
  seedVotes,
  type SeedUser,
  type StoredSubmission,
} from './activity.js';
import { COMMENTS } from './comments.js';
import { loadSeedPhoto } from './photos.js';
import { PIZZAS, type PizzaName } from './pizzas.js';
import { seedSafety } from './safety.js';
import { AVATARS, getSeedEmail, HANDLES, SEED_PASSWORD, type Handle } from './users.js';
import { WEEKS, type SeedSubmission } from './weeks.js';

type SeedContext = {
  services: Services;
  /** Stores a copy of a seed photo and returns its key. */
  uploadPhoto: (userId: string, pizza: PizzaName, photoNumber: number) => Promise<string>;
  setTime: (time: Date) => void;
};

async function seedUser(
  { services, uploadPhoto }: SeedContext,
  handle: Handle,
  passwordHash: string,
) {
  const email = getSeedEmail(handle);
  const createdAt = services.clock.now();
  const id = await runTransaction(services.database, (transaction) =>
    createUser(transaction, {
      authProvider: 'email',
      authSubject: email,
      email,
      emailVerifiedAt: createdAt,
      passwordHash,
      locale: 'en',
      createdAt,
    }),
  );
  const avatarPizza = AVATARS[handle];
  const avatarKey = avatarPizza && (await uploadPhoto(id, avatarPizza, 2));
  await updateAccount(services, id, { handle, avatarKey });
  return { id, handle };
}

async function seedSubmission(context: SeedContext, users: SeedUser[], seed: SeedSubmission) {
  const { services, uploadPhoto } = context;
  const [handle, pizza, voteCount] = seed;
  const author = getUser(users, handle);
  const challenge = await findOpenChallenge(services.database, services.clock.now());
  if (!challenge) throw new Error(`No open challenge for @${handle}`);

  const photoKeys = await Promise.all(
    [1, 2].map((number) => uploadPhoto(author.id, pizza, number)),
  );
  const request = { ...PIZZAS[pizza], challengeId: challenge.id, photoKeys };
  const { id } = await createSubmission(services, author.id, request);
  const submission = { id, seed };
  await seedVotes(services, users, submission, 0, voteCount);
  return submission;
}

/** Spreads the submissions evenly over `durationMs` from `opensAt`, each followed by its comments. */
async function seedWeek(
  context: SeedContext,
  users: SeedUser[],
  seeds: SeedSubmission[],
  { opensAt, durationMs }: { opensAt: Date; durationMs: number },
) {
  const { services, setTime } = context;
  setTime(opensAt);
  await runScheduler(services);
  await drainQueue(services, 'bulk');

  const intervalMs = durationMs / (seeds.length + 1);
  const submissions = [];
  for (const [index, seed] of seeds.entries()) {
    setTime(addMilliseconds(opensAt, intervalMs * (index + 1)));
    const submission = await seedSubmission(context, users, seed);
    const thread = COMMENTS[seed[1]].slice(0, seeds === WEEKS.at(-1) ? undefined : 1);
    for (const comment of thread) {
      setTime(addMilliseconds(services.clock.now(), intervalMs / (thread.length + 1)));
      await seedComment(services, users, submission, comment);
    }
    submissions.push(submission);
  }
  return submissions;
}

/** Replays six weeks, up to the present of `baseServices.clock`, through the server's own code. */
export async function seedDatabase(baseServices: Services, loadPhoto = loadSeedPhoto) {
  const present = baseServices.clock.now();
  const firstOpensAt = addMilliseconds(getWeekStart(present), -(WEEKS.length - 1) * WEEK_MS);
  let time = firstOpensAt;
  const logger = baseServices.logger.child({}, { level: 'error' });
  const services = { ...baseServices, logger, clock: { now: () => time } };
  const context: SeedContext = {
    services,
    uploadPhoto: async (userId, pizza, photoNumber) =>
      (await storePhoto(services, userId, await loadPhoto(pizza, photoNumber))).key,
    setTime: (newTime) => (time = newTime),
  };

  const passwordHash = await hash(SEED_PASSWORD);
  const users = await Promise.all(HANDLES.map((handle) => seedUser(context, handle, passwordHash)));
  let latestSubmissions: StoredSubmission[] = [];
  for (const [index, seeds] of WEEKS.entries()) {
    const opensAt = addMilliseconds(firstOpensAt, index * WEEK_MS);
    const durationMs = Math.min(WEEK_MS, present.getTime() - opensAt.getTime());
    latestSubmissions = await seedWeek(context, users, seeds, { opensAt, durationMs });
  }
  await seedSafety(services);

  context.setTime(present);
  await seedUnreadActivity(services, users, latestSubmissions);
  await services.database.updateTable('user_badges').set({ acknowledgedAt: present }).execute();
  // No device is registered, so the push jobs end without sending.
  await drainQueue(services, 'urgent');
}
