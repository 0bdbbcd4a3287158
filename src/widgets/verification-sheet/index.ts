export { VerificationSheet } from './verification-sheet';
