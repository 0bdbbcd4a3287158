import { callApi } from '@/shared/api/call-api';
import type { Schemas } from '@/shared/api/schemas';

export function createReport(report: Schemas['ReportCreate']) {
  return callApi('post', '/reports', { body: report });
}
