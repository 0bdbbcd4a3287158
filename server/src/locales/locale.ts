import { z } from 'zod';

export const localeSchema = z
  .enum(['en', 'pt-PT', 'pt-BR', 'it', 'es', 'fr', 'de'])
  .meta({ id: 'Locale' });

export type Locale = z.output<typeof localeSchema>;

export const DEFAULT_LOCALE = 'en';
