export { EmailAuthScreen as default } from '@/pages/email-auth/ui/email-auth-screen';
