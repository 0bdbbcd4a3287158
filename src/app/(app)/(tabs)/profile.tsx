export { OwnProfileScreen as default } from '@/pages/profile/ui/own-profile-screen';
