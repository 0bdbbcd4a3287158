export { SubmitScreen as default } from '@/pages/submit/ui/submit-screen';
