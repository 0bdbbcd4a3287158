import { Router } from 'express';
import type { Config } from '../../config.js';
import { Document, sendPage, Wordmark } from '../../infrastructure/html/document.js';
import { getCatalogue } from '../../locales/catalogue.js';
import type { Locale } from '../../locales/locale.js';
import type { Operator } from '../../locales/texts.js';
import { getOperator, getRequestLocale } from './routes.js';

const PAGES = [
  ['/rules', 'rules'],
  ['/privacy', 'privacy'],
  ['/delete-account', 'deleteAccount'],
] as const;

type LegalPageProps = { name: (typeof PAGES)[number][1]; operator: Operator; locale: Locale };

function LegalPage({ name, operator, locale }: LegalPageProps) {
  const { legal } = getCatalogue(locale);
  const document = legal[name](operator);
  const otherPages = PAGES.filter(([, otherName]) => otherName !== name);
  return (
    <Document title={document.title} language={locale}>
      <header class="site-header">
        <div class="container narrow">
          <Wordmark />
        </div>
      </header>
      <main class="container narrow prose">
        <h1>{document.title}</h1>
        {document.sections.map(({ heading, body }) => (
          <section>
            <h2>{heading}</h2>
            <p>{body}</p>
          </section>
        ))}
        <h2>{operator.operatorName}</h2>
        <p class="secondary">{operator.operatorAddress}</p>
        <p>
          <a class="button primary" href={`mailto:${operator.contactEmail}`}>
            {operator.contactEmail}
          </a>
        </p>
        <nav>
          {otherPages.map(([path, otherName]) => (
            <a href={`${path}?locale=${locale}`}>{legal[otherName](operator).title}</a>
          ))}
        </nav>
      </main>
    </Document>
  );
}

/** The public pages that the store listings link to. */
export function createLegalRouter(config: Config) {
  const router = Router();
  const operator = getOperator(config);
  for (const [path, name] of PAGES) {
    router.get(path, (request, response) => {
      const locale = getRequestLocale(request);
      response.vary('Accept-Language');
      sendPage(response, <LegalPage name={name} operator={operator} locale={locale} />);
    });
  }
  return router;
}
