export { SubmissionDetailScreen as default } from '@/pages/submission-detail/ui/submission-detail-screen';
