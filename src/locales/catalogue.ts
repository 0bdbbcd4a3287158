import type { en } from './en';

type Translation<Section> = {
  [
    Key in keyof Section as Key extends `${string}_ordinal_${'one' | 'two' | 'few'}` ? never : Key
  ]: Section[Key] extends string ? string : Translation<Section[Key]>;
};

/** Every English key, except the ordinal forms that only some languages have. */
export type Catalogue = Translation<typeof en>;

type Texts = { [key: string]: string | Texts };

/**
 * Copies each `_other` form to `_many`. CLDR gives the Romance languages that category for whole
 * millions and for Italian ordinals such as 8 and 11, where i18next would fall back to English.
 */
export function addManyForms(texts: Texts): Texts {
  const result: Texts = {};
  for (const [key, value] of Object.entries(texts)) {
    result[key] = typeof value === 'string' ? value : addManyForms(value);
    if (key.endsWith('_other')) result[key.replace(/_other$/, '_many')] ??= value;
  }
  return result;
}
