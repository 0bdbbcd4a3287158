export { PasswordResetScreen as default } from '@/pages/password-reset/ui/password-reset-screen';
