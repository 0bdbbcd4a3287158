export { BadgeCelebration } from './ui/badge-celebration';
