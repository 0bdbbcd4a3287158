import type { Request, Response } from 'express';
import { z } from 'zod';
import { challengeTextsSchema, editChallenge } from '../features/moderation/challenge-actions.js';
import {
  dismissReports,
  moderateComment,
  moderateSubmission,
} from '../features/moderation/content-actions.js';
import { runModeration, type ModerationContext } from '../features/moderation/moderation.js';
import {
  deleteUser,
  reinstateUser,
  resetAvatar,
  resetHandle,
  suspendUser,
} from '../features/moderation/user-actions.js';
import { reportTargetSchema } from '../features/safety/schemas.js';
import { idParamsSchema, idSchema, parseInput } from '../infrastructure/http/validation.js';
import type { Services } from '../services.js';
import type { NoticeName } from './notices.js';
import { VOTER_PAGE_SIZE } from './pages/entry.js';
import { requireSession } from './session.js';
import { formatPath, getReturnPath, parsePath } from './urls.js';

type ActionDefinition<Input> = {
  path: string;
  /** Receives the form fields and the path parameters as one object. */
  input: z.ZodType<Input>;
  run: (context: ModerationContext, input: Input) => Promise<void>;
  notice: NoticeName;
  /** Defaults to the page of the form. */
  redirectPath?: string;
};

function defineAction<Input>(definition: ActionDefinition<Input>) {
  async function serve(request: Request, response: Response, services: Services) {
    const { moderator } = await requireSession(request, services);
    const input = parseInput(definition.input, { ...request.body, ...request.params }, 'body');
    await runModeration(services, moderator.id, (context) => definition.run(context, input));

    const url = parsePath(definition.redirectPath ?? getReturnPath(request));
    response.redirect(303, formatPath(url, { notice: definition.notice }));
  }

  return { path: definition.path, serve };
}

function defineIdAction(
  path: string,
  notice: NoticeName,
  run: (context: ModerationContext, id: string) => Promise<void>,
) {
  return defineAction({
    path,
    notice,
    input: idParamsSchema,
    run: (context, { id }) => run(context, id),
  });
}

/** A form sends one checked box as a string, and several as an array. */
const userIdsSchema = z.preprocess(
  (value) => [value ?? []].flat(),
  z.array(idSchema).min(1, 'Select at least one voter').max(VOTER_PAGE_SIZE),
);

export const actions = [
  defineIdAction('/entries/:id/hide', 'hidden', (context, id) =>
    moderateSubmission(context, id, true),
  ),
  defineIdAction('/entries/:id/restore', 'restored', (context, id) =>
    moderateSubmission(context, id, false),
  ),
  defineIdAction('/comments/:id/hide', 'hidden', (context, id) =>
    moderateComment(context, id, true),
  ),
  defineIdAction('/comments/:id/restore', 'restored', (context, id) =>
    moderateComment(context, id, false),
  ),
  defineIdAction('/bakers/:id/reinstate', 'reinstated', reinstateUser),
  defineIdAction('/bakers/:id/reset-handle', 'handleReset', resetHandle),
  defineIdAction('/bakers/:id/reset-avatar', 'avatarReset', resetAvatar),
  defineAction({
    path: '/reports/:targetType/:targetId/dismiss',
    input: reportTargetSchema,
    run: dismissReports,
    notice: 'dismissed',
  }),
  defineAction({
    path: '/bakers/:id/suspend',
    input: idParamsSchema.extend({ isVoteFraud: z.stringbool().default(false) }),
    run: (context, { id, isVoteFraud }) => suspendUser(context, id, { isVoteFraud }),
    notice: 'suspended',
  }),
  defineAction({
    path: '/vote-fraud',
    input: z.object({ userIds: userIdsSchema }),
    async run(context, { userIds }) {
      for (const id of userIds) await suspendUser(context, id, { isVoteFraud: true });
    },
    notice: 'votesRemoved',
  }),
  defineAction({
    path: '/bakers/:id/delete',
    input: idParamsSchema.extend({ confirmation: z.string().trim().toLowerCase() }),
    run: (context, { id, confirmation }) => deleteUser(context, id, confirmation.replace(/^@/, '')),
    notice: 'accountDeleted',
    redirectPath: '/console/bakers',
  }),
  defineAction({
    path: '/weeks/:id',
    input: idParamsSchema.extend(challengeTextsSchema.shape),
    run: (context, { id, ...texts }) => editChallenge(context, id, texts),
    notice: 'weekSaved',
  }),
];
