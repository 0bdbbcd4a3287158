export { LegalScreen as default } from '@/pages/legal/ui/legal-screen';
