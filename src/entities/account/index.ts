export { useAccount } from './hooks/use-account';
export { useAccountDeletion, useDeletionCleanup } from './hooks/use-account-deletion';
export { useHandleCheck, type HandleStatus } from './hooks/use-handle-check';
export { useLocaleSync } from './hooks/use-locale-sync';
export {
  useEmailAuth,
  useProviderSignIn,
  useResetPassword,
  useSendPasswordResetCode,
} from './hooks/use-sign-in';
export { useSessionRevocation, useSignOut } from './hooks/use-sign-out';
export { useUpdateProfile } from './hooks/use-update-profile';
export { useSendVerificationCode, useVerifyEmail } from './hooks/use-verification';
export { emailSchema, isCompleteCode, normalizeCode, normalizeHandle } from './model/input-rules';
export {
  checkPasswordRules,
  isPasswordTooLong,
  isValidNewPassword,
  PASSWORD_RULES,
} from './model/password-rules';
