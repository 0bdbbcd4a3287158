export { useBlockUser, useUnblockUser } from './hooks/use-block-mutations';
export { useBlockedUsers } from './hooks/use-blocked-users';
