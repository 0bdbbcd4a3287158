export { TabNavigator as default } from '@/root/tab-navigator';
