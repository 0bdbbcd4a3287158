export { CodeField } from './code-field';
export { EmailField } from './email-field';
export { FormAlert } from './form-alert';
export { FormHeading } from './form-heading';
export { CHECKLIST_CLEARANCE, PasswordField } from './password-field';
export { ResendButton } from './resend-button';
