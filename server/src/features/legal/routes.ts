import type { Request } from 'express';
import { z } from 'zod';
import { defineRoute } from '../../api/define-route.js';
import type { Config } from '../../config.js';
import { getCatalogue } from '../../locales/catalogue.js';
import { localeSchema, resolveLocale } from '../../locales/locale.js';
import type { Operator } from '../../locales/texts.js';

const legalDocumentSchema = z
  .object({
    title: z.string(),
    sections: z.array(z.object({ heading: z.string(), body: z.string() })),
  })
  .meta({ id: 'LegalDocument' });

const legalSchema = z
  .object({
    operatorName: z.string(),
    operatorAddress: z.string(),
    contactEmail: z.string(),
    rules: legalDocumentSchema,
    privacy: legalDocumentSchema,
  })
  .meta({ id: 'Legal' });

export function getOperator(config: Config): Operator {
  return {
    operatorName: config.OPERATOR_NAME,
    operatorAddress: config.OPERATOR_ADDRESS,
    contactEmail: config.CONTACT_EMAIL,
  };
}

/** The `locale` query parameter takes precedence over Accept-Language. */
export function getRequestLocale(request: Request) {
  const { locale } = request.query;
  const requestedTags = typeof locale === 'string' ? [locale] : [];
  return resolveLocale([...requestedTags, ...request.acceptsLanguages()]);
}

export const legalRoutes = [
  defineRoute({
    method: 'get',
    path: '/legal',
    operationId: 'getLegal',
    summary: "Get the contest rules, the privacy policy and the operator's contact details",
    access: 'public',
    query: z.object({ locale: localeSchema.optional() }),
    response: legalSchema,
    handle({ request }, { config }) {
      const operator = getOperator(config);
      const { rules, privacy } = getCatalogue(getRequestLocale(request)).legal;
      return Promise.resolve({ ...operator, rules: rules(operator), privacy: privacy(operator) });
    },
  }),
];
