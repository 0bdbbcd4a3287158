export { LanguageScreen as default } from '@/pages/language/ui/language-screen';
