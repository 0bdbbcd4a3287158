export { useCreateReport } from './hooks/use-create-report';
export { REPORT_REASONS, reportFormSchema, type ReportValues } from './model/report-form';
