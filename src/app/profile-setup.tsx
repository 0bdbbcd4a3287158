export { ProfileSetupScreen as default } from '@/pages/profile-setup/ui/profile-setup-screen';
