export { EditProfileScreen as default } from '@/pages/edit-profile/ui/edit-profile-screen';
