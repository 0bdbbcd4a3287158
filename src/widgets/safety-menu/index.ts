export { SafetyMenu } from './safety-menu';
export type { SafetyTarget } from './safety-target';
