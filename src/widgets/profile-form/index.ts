export { ProfileForm } from './profile-form';
export { ProfileFormSkeleton } from './profile-form-skeleton';
