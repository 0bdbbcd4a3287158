export { useLegal } from './hooks/use-legal';
