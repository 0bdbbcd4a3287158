export { LegalDocumentScreen as default } from '@/pages/legal/ui/legal-document-screen';
