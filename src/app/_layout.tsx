export { AppShell as default } from '@/root/app-shell';
