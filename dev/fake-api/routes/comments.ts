import { randomUUID } from 'node:crypto';
import { requireFound } from '../problem';
import { getPage, getServerTime, isBlocked, requireSubmission } from '../queries';
import type { Router } from '../router';
import { refreshAuthor, toUserSummary } from '../serializers';
import type { FakeState } from '../state';

export function addCommentRoutes(router: Router, state: FakeState) {
  router.addRoute('get', '/submissions/{id}/comments', ({ viewer, id, query }) => {
    requireSubmission(state, viewer, id);
    const newestFirst = state.comments
      .filter(
        ({ submissionId, author }) => submissionId === id && !isBlocked(state, viewer, author.id),
      )
      .map((comment) => refreshAuthor(state, comment))
      .reverse();
    const { items, nextCursor } = getPage(state, newestFirst, query.cursor);
    return { items: items.reverse(), nextCursor };
  });

  router.addRoute('post', '/submissions/{id}/comments', ({ viewer, id, body }) => {
    requireSubmission(state, viewer, id);
    const storedComment = state.comments.find((comment) => comment.id === body.id);
    if (storedComment) return storedComment;
    const comment = {
      id: body.id ?? randomUUID(),
      submissionId: id,
      author: toUserSummary(viewer),
      body: body.body.trim(),
      createdAt: getServerTime(state),
    };
    state.comments.push(comment);
    return comment;
  });

  router.addRoute('delete', '/comments/{id}', ({ viewer, id }) => {
    const ownComment = requireFound(
      state.comments.find((comment) => comment.id === id && comment.author.id === viewer.id),
    );
    state.comments = state.comments.filter((comment) => comment !== ownComment);
  });
}
