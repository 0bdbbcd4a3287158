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
 * Copies each cardinal `_other` form to `_many`, the CLDR category of whole millions in the Romance
 * languages. Without that form, i18next would fall back to English.
 */
export function addManyForms(texts: Texts): Texts {
  const result: Texts = {};
  for (const [key, value] of Object.entries(texts)) {
    result[key] = typeof value === 'string' ? value : addManyForms(value);
    const isCardinalOther = key.endsWith('_other') && !key.endsWith('_ordinal_other');
    if (isCardinalOther) result[key.replace(/_other$/, '_many')] ??= value;
  }
  return result;
}
