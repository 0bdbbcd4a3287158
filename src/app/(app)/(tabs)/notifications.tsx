export { NotificationsScreen as default } from '@/pages/notifications/ui/notifications-screen';
