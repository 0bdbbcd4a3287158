export { BlockedUsersScreen as default } from '@/pages/blocked-users/ui/blocked-users-screen';
