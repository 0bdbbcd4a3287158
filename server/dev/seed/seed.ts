import { readFile } from 'node:fs/promises';
import { hash } from '@node-rs/argon2';
import { findOpenChallenge } from '../../src/features/challenges/challenges.js';
import { getWeekStart } from '../../src/features/challenges/schedule.js';
import { processPhoto, type ProcessedPhoto } from '../../src/features/media/photo-processing.js';
import { storePhoto } from '../../src/features/media/photos.js';
import { createSubmission } from '../../src/features/submissions/submission-writes.js';
import { createUser, updateAccount } from '../../src/features/users/accounts.js';
import { castVote } from '../../src/features/votes/votes.js';
import { addMilliseconds, WEEK_MS } from '../../src/infrastructure/clock.js';
import { runTransaction } from '../../src/infrastructure/database/database.js';
import { hashSha256 } from '../../src/infrastructure/hash.js';
import { runScheduler } from '../../src/jobs/scheduler.js';
import type { Services } from '../../src/services.js';
import { PIZZAS, type PizzaName } from './pizzas.js';
import { AVATARS, getSeedEmail, HANDLES, SEED_PASSWORD, type Handle } from './users.js';
import { WEEKS, type SeedSubmission } from './weeks.js';

type SeedUser = { id: string; handle: Handle };

/** Returns a function that stores a copy of a seed photo, and processes each file only once. */
function createPhotoUploader(services: Services) {
  const processedPhotos = new Map<string, Promise<ProcessedPhoto>>();
  return async function uploadPhoto(userId: string, pizza: PizzaName, photoNumber: number) {
    const url = new URL(`photos/${pizza}-${photoNumber}.jpg`, import.meta.url);
    const photo = processedPhotos.get(url.href) ?? readFile(url).then(processPhoto);
    processedPhotos.set(url.href, photo);
    return (await storePhoto(services, userId, await photo)).key;
  };
}

type SeedContext = {
  services: Services;
  uploadPhoto: ReturnType<typeof createPhotoUploader>;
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

/** The choice looks random and is the same in every run. */
function chooseVoters(users: SeedUser[], [author, pizza, voteCount]: SeedSubmission) {
  const getSortKey = (user: SeedUser) => hashSha256(`${author}:${pizza}:${user.handle}`);
  return users
    .filter(({ handle }) => handle !== author && handle !== 'first_timer')
    .sort((left, right) => getSortKey(left).localeCompare(getSortKey(right)))
    .slice(0, voteCount);
}

async function seedSubmission(context: SeedContext, users: SeedUser[], seed: SeedSubmission) {
  const { services, uploadPhoto } = context;
  const [handle, pizza] = seed;
  const author = users.find((user) => user.handle === handle);
  const challenge = await findOpenChallenge(services.database, services.clock.now());
  if (!author || !challenge) throw new Error(`No user or no open challenge for @${handle}`);

  const photoKeys = await Promise.all(
    [1, 2].map((number) => uploadPhoto(author.id, pizza, number)),
  );
  const request = { ...PIZZAS[pizza], challengeId: challenge.id, photoKeys };
  const { id } = await createSubmission(services, author.id, request);
  await Promise.all(chooseVoters(users, seed).map((voter) => castVote(services, voter.id, id)));
}

/** Spreads the submissions evenly over `durationMs` from `opensAt`. */
async function seedWeek(
  context: SeedContext,
  users: SeedUser[],
  submissions: SeedSubmission[],
  { opensAt, durationMs }: { opensAt: Date; durationMs: number },
) {
  context.setTime(opensAt);
  await runScheduler(context.services);
  for (const [index, submission] of submissions.entries()) {
    context.setTime(
      addMilliseconds(opensAt, (durationMs * (index + 1)) / (submissions.length + 1)),
    );
    await seedSubmission(context, users, submission);
  }
}

/** Replays six weeks, up to the present of `baseServices.clock`, through the server's own code. */
export async function seedDatabase(baseServices: Services) {
  const present = baseServices.clock.now();
  const firstOpensAt = addMilliseconds(getWeekStart(present), -(WEEKS.length - 1) * WEEK_MS);
  let time = firstOpensAt;
  const logger = baseServices.logger.child({}, { level: 'error' });
  const services = { ...baseServices, logger, clock: { now: () => time } };
  const context: SeedContext = {
    services,
    uploadPhoto: createPhotoUploader(services),
    setTime: (newTime) => (time = newTime),
  };

  const passwordHash = await hash(SEED_PASSWORD);
  const users = await Promise.all(HANDLES.map((handle) => seedUser(context, handle, passwordHash)));
  for (const [index, submissions] of WEEKS.entries()) {
    const opensAt = addMilliseconds(firstOpensAt, index * WEEK_MS);
    const durationMs = Math.min(WEEK_MS, present.getTime() - opensAt.getTime());
    await seedWeek(context, users, submissions, { opensAt, durationMs });
  }
  await services.database.updateTable('user_badges').set({ acknowledgedAt: present }).execute();
}
