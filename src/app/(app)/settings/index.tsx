export { SettingsMenuScreen as default } from '@/pages/settings/ui/settings-menu-screen';
