export { SignedInNavigator as default } from '@/root/signed-in-navigator';

// A screen opened by a link gets the tabs beneath it, so that Back has somewhere to go.
export const unstable_settings = { anchor: '(tabs)' };
