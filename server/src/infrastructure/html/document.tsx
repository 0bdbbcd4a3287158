import type { Response } from 'express';
import type { ComponentChildren, VNode } from 'preact';
import { renderToString } from 'preact-render-to-string';
import { getStaticUrl } from './static-files.js';

/** Allows no script and no inline style. */
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "style-src 'self'",
  "font-src 'self'",
  "img-src 'self'",
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

type DocumentProps = {
  title: string;
  language?: string;
  /** A file in static/, loaded after base.css. */
  stylesheet?: string;
  children: ComponentChildren;
};

export function Document({ title, language = 'en', stylesheet, children }: DocumentProps) {
  return (
    <html lang={language}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{`${title} · Fornada`}</title>
        <link rel="icon" href={getStaticUrl('mascot-happy.svg')} />
        <link rel="stylesheet" href={getStaticUrl('base.css')} />
        {stylesheet && <link rel="stylesheet" href={getStaticUrl(stylesheet)} />}
      </head>
      <body>{children}</body>
    </html>
  );
}

export function Mascot({ mood }: { mood: 'happy' | 'sleeping' | 'worried' }) {
  return <img class="mascot" src={getStaticUrl(`mascot-${mood}.svg`)} alt="" />;
}

export function Wordmark() {
  return (
    <span class="wordmark">
      <Mascot mood="happy" />
      Fornada
    </span>
  );
}

/** The renderer escapes every interpolated text and attribute value. */
export function sendPage(response: Response, page: VNode) {
  response
    .set('Content-Security-Policy', CONTENT_SECURITY_POLICY)
    .type('html')
    .send(`<!doctype html>${renderToString(page)}`);
}
