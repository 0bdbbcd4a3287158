import { ProblemError } from '../problem';
import {
  countUnreadNotifications,
  findOpenSubmission,
  getPage,
  listVisibleNotifications,
} from '../queries';
import type { Router } from '../router';
import { toAccount } from '../serializers';
import type { FakeState, FakeUser, Schemas } from '../state';
import { deleteSubmission } from './submissions';

const RESERVED_HANDLES = ['admin', 'moderator', 'support', 'fornada', 'deleted_baker'];

function normalizeHandle(input: string): string {
  return input.trim().replace(/^@/, '').toLowerCase();
}

function checkHandle(state: FakeState, viewer: FakeUser, handle: string): Schemas['HandleCheck'] {
  if (!/^[a-z0-9_]{3,20}$/.test(handle)) return { status: 'invalid' };
  const isInUse = state.users.some((user) => user.handle === handle && user.id !== viewer.id);
  return { status: isInUse || RESERVED_HANDLES.includes(handle) ? 'taken' : 'available' };
}

function setHandle(state: FakeState, viewer: FakeUser, handle: string) {
  const { status } = checkHandle(state, viewer, handle);
  if (status === 'taken') throw new ProblemError('handle_taken');
  if (status === 'invalid') {
    const message = 'handle must be 3 to 20 characters from a-z, 0-9 and _';
    throw new ProblemError('validation_failed', [{ field: 'handle', message }]);
  }
  viewer.handle = handle;
}

function deleteUser(state: FakeState, userId: string) {
  const openSubmission = findOpenSubmission(state, userId);
  if (openSubmission) deleteSubmission(state, openSubmission.id);
  state.users = state.users.filter(({ id }) => id !== userId);
  state.submissions = state.submissions.filter(({ author }) => author.id !== userId);
  state.comments = state.comments.filter(({ author }) => author.id !== userId);
  for (const row of Object.values(state.leaderboards).flat()) {
    if (row.author.id !== userId) continue;
    row.author = { id: userId, handle: null, avatarKey: null };
    row.photo = null;
  }
}

export function addAccountRoutes(router: Router, state: FakeState) {
  router.addSessionRoute('get', '/me', ({ viewer }) => toAccount(viewer));

  router.addSessionRoute('patch', '/me', ({ viewer, body: { handle, ...fields } }) => {
    if (handle !== undefined) setHandle(state, viewer, normalizeHandle(handle));
    return toAccount(Object.assign(viewer, fields));
  });

  router.addSessionRoute('delete', '/me', ({ viewer }) => deleteUser(state, viewer.id));

  router.addSessionRoute('get', '/handles/check', ({ viewer, query }) =>
    checkHandle(state, viewer, normalizeHandle(query.h)),
  );

  router.addRoute('get', '/me/notification-prefs', ({ viewer }) => viewer.notificationPrefs);

  router.addRoute('patch', '/me/notification-prefs', ({ viewer, body }) =>
    Object.assign(viewer.notificationPrefs, body),
  );

  router.addSessionRoute('put', '/me/push-token', ({ viewer, body }) => {
    const previousOwner = state.users.find(({ pushToken }) => pushToken?.token === body.token);
    if (previousOwner) previousOwner.pushToken = null;
    viewer.pushToken = body;
  });

  router.addRoute('post', '/me/badge-acknowledgements', ({ viewer, body }) => {
    viewer.newBadges = viewer.newBadges.filter(({ id }) => !body.ids.includes(id));
  });

  router.addRoute('get', '/notifications', ({ viewer, query }) => ({
    ...getPage(state, listVisibleNotifications(state, viewer), query.cursor),
    unreadCount: countUnreadNotifications(state, viewer),
  }));

  router.addRoute('post', '/notifications/read', ({ viewer, body }) => {
    for (const notification of viewer.notifications) {
      if (!body.ids || body.ids.includes(notification.id)) notification.read = true;
    }
  });
}
