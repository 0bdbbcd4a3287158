import type { components } from './generated';

export type Schemas = components['schemas'];
