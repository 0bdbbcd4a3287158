import { ProblemError } from '../problem';
import { getPage, isBlocked } from '../queries';
import type { Router } from '../router';
import { toUserSummary } from '../serializers';
import type { FakeState, FakeUser } from '../state';

function requireProfile(state: FakeState, viewer: FakeUser, id: string) {
  const user = state.users.find((candidate) => candidate.id === id);
  if (!user?.handle || isBlocked(state, viewer, id)) throw new ProblemError('not_found');
  return { ...user, handle: user.handle };
}

function listBlockedIds(state: FakeState, viewer: FakeUser): string[] {
  return state.blocks
    .filter(({ blockerId }) => blockerId === viewer.id)
    .map(({ blockedId }) => blockedId);
}

export function addUserRoutes(router: Router, state: FakeState) {
  router.addRoute('get', '/users/{id}', ({ viewer, id }) => {
    const user = requireProfile(state, viewer, id);
    const { handle, avatarKey, totalPoints, bestRank, createdAt, badges } = user;
    const submissionCount = user.history.length;
    return { id, handle, avatarKey, totalPoints, submissionCount, bestRank, createdAt, badges };
  });

  router.addRoute('get', '/users/{id}/submissions', ({ viewer, id, query }) =>
    getPage(state, requireProfile(state, viewer, id).history, query.cursor),
  );

  router.addRoute('post', '/reports', ({ viewer, body }) => {
    const isDuplicate = state.reports.some(
      ({ reporterId, targetId }) => reporterId === viewer.id && targetId === body.targetId,
    );
    if (!isDuplicate) state.reports.push({ ...body, reporterId: viewer.id });
  });

  router.addRoute('get', '/blocks', ({ viewer, query }) => {
    const blockedIds = listBlockedIds(state, viewer);
    const blockedUsers = state.users.filter(({ id }) => blockedIds.includes(id));
    return getPage(state, blockedUsers.map(toUserSummary), query.cursor);
  });

  router.addRoute('post', '/blocks', ({ viewer, body: { blockedId } }) => {
    if (listBlockedIds(state, viewer).includes(blockedId)) return;
    state.blocks.push({ blockerId: viewer.id, blockedId });
  });

  router.addRoute('delete', '/blocks', ({ viewer, query }) => {
    state.blocks = state.blocks.filter(
      ({ blockerId, blockedId }) => blockerId !== viewer.id || blockedId !== query.blockedId,
    );
  });
}
