import { expect } from '@playwright/test';
import {
  completeProfileSetup,
  confirmVote,
  getField,
  getTab,
  pickLibraryPhoto,
  signUpWithEmail,
  submitFirstPizza,
} from '../support/app-steps';
import { test } from '../support/flows';
import { getButton } from '../support/preview';
import { createHandle, type ServerApi } from '../support/server-api';

/** Creates a submission that ties with the leader, and so ranks second. Returns its author's handle. */
async function createRunnerUp(api: ServerApi) {
  const author = await api.createUser();
  const [leader] = (await api.callRoute(author, 'GET /leaderboard')).items;
  await api.addVotes(await api.createSubmission(author), leader.voteCount);
  return author.user.handle;
}

test('a new user signs up, enters a pizza, votes and sees the ranking move', async ({
  page,
  api,
}) => {
  const runnerUpHandle = await createRunnerUp(api);
  const handle = createHandle();
  const email = `${handle}@example.com`;

  await test.step('sign up with a profile photo', async () => {
    await page.goto('/');
    await signUpWithEmail(page, email);
    await getButton(page, 'Add a photo (optional)').click();
    await pickLibraryPhoto(page, 'Choose from library');
    await expect(getButton(page, 'Change photo')).toBeVisible();
    await completeProfileSetup(page, handle);
  });

  await test.step('submit two photos', () => submitFirstPizza(page));

  await test.step('vote for the runner-up with the mailed code', async () => {
    await getTab(page, 'Leaderboard').click();
    await getButton(page, new RegExp(`^2nd place, @${runnerUpHandle},`)).click();
    await confirmVote(page, runnerUpHandle);
    await getField(page, '6-digit code').fill(await api.waitForMailedCode(email));
    await expect(getButton(page, 'Voted')).toBeDisabled();
  });

  await test.step('see the runner-up take the lead', async () => {
    await getButton(page, 'Back').click();
    await expect(getButton(page, new RegExp(`^1st place, @${runnerUpHandle},`))).toBeVisible();
  });

  const session = await api.signInWithEmail(handle);
  const [submission] = (await api.callRoute(session, 'GET /submissions')).items;
  expect(submission.author).toMatchObject({ handle, avatarKey: expect.any(String) });
  expect(submission.photos).toHaveLength(2);
});
