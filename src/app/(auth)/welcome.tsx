export { WelcomeScreen as default } from '@/pages/welcome/ui/welcome-screen';
