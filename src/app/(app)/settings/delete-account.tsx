export { DeleteAccountScreen as default } from '@/pages/delete-account/ui/delete-account-screen';
