export { PushListener } from './push-listener';
export { PushPermissionPrompt } from './push-permission-prompt';
