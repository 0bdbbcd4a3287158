export { PushListener } from './push-listener';
export { PushPermissionPrompt } from './push-permission-prompt';
export { usePushRegistration } from './use-push-registration';
