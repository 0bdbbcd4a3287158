export function postReport(reporter, targetType, target, fields = {}) {
  return reporter.api
    .post('/reports')
    .send({ targetType, targetId: target.id, reason: 'spam', ...fields });
}

export function createReport(reporter, targetType, target, fields = {}) {
  return postReport(reporter, targetType, target, fields).expect(204);
}

export function postBlock(blocker, blocked) {
  return blocker.api.post('/blocks').send({ blockedId: blocked.id });
}

export function createBlock(blocker, blocked) {
  return postBlock(blocker, blocked).expect(204);
}

export function listReportRows(server) {
  return server.database.selectFrom('reports').selectAll().orderBy('createdAt').execute();
}
