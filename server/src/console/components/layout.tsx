import type { ComponentChildren } from 'preact';
import { Document, Mascot, Wordmark } from '../../infrastructure/html/document.js';
import { usePage } from '../page-context.js';
import { ActionForm } from './forms.js';

const SECTIONS = {
  Reports: '/console',
  Entries: '/console/entries',
  Bakers: '/console/bakers',
  Hidden: '/console/hidden',
  Weeks: '/console/weeks',
  'Audit log': '/console/audit',
};

type LayoutProps = {
  title: string;
  section: keyof typeof SECTIONS;
  lead?: string;
  children: ComponentChildren;
};

function Header({ section }: Pick<LayoutProps, 'section'>) {
  return (
    <header class="site-header">
      <div class="container">
        <div class="row">
          <Wordmark />
          <span class="secondary moderator">{usePage().moderator.email}</span>
          <ActionForm action="/console/sign-out">
            <button class="button">Sign out</button>
          </ActionForm>
        </div>
        <nav class="tabs" aria-label="Console">
          {Object.entries(SECTIONS).map(([name, path]) => (
            <a href={path} aria-current={name === section ? 'page' : undefined}>
              {name}
            </a>
          ))}
        </nav>
      </div>
    </header>
  );
}

export function Layout({ title, section, lead, children }: LayoutProps) {
  const { notice } = usePage();
  return (
    <Document title={title} stylesheet="console.css">
      <a class="button skip-link" href="#content">
        Skip to content
      </a>
      <Header section={section} />
      <main id="content" class="container stack">
        {notice && (
          <p class="notice" role="status" tabIndex={-1} autofocus>
            {notice}
          </p>
        )}
        <div>
          <h1>{title}</h1>
          {lead && <p class="secondary">{lead}</p>}
        </div>
        {children}
      </main>
    </Document>
  );
}

type MessageLayoutProps = { title: string; mood: 'happy' | 'worried'; children: ComponentChildren };

/** For the pages that need no session. */
export function MessageLayout({ title, mood, children }: MessageLayoutProps) {
  return (
    <Document title={title} stylesheet="console.css">
      <main class="container stack message">
        <Mascot mood={mood} />
        <h1>{title}</h1>
        {children}
      </main>
    </Document>
  );
}
