export { NewPasswordScreen as default } from '@/pages/password-reset/ui/new-password-screen';
