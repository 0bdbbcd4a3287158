import type { ComponentChildren } from 'preact';
import { Mascot } from '../../infrastructure/html/document.js';
import { usePage } from '../page-context.js';
import type { Page } from '../queries/paging.js';
import { formatPath } from '../urls.js';

type PagedListProps = {
  page: Page<unknown>;
  emptyText: string;
  /** The query parameter of the page number, for a page with several lists. */
  parameterName?: string;
  /** Shows the empty state as one line, for a list that is one section among others. */
  isCompact?: boolean;
  children: ComponentChildren;
};

function EmptyState({ text, isCompact }: { text: string; isCompact?: boolean }) {
  if (isCompact) return <p class="card secondary">{text}</p>;
  return (
    <div class="empty">
      <Mascot mood="sleeping" />
      <p>{text}</p>
    </div>
  );
}

export function PagedList({
  page,
  emptyText,
  parameterName = 'page',
  isCompact,
  children,
}: PagedListProps) {
  const { url } = usePage();
  const { rows, pageNumber, hasNextPage } = page;
  const getPagePath = (number: number) => formatPath(url, { [parameterName]: String(number) });
  const text = pageNumber === 1 ? emptyText : 'Nothing more on this page.';
  return (
    <>
      {rows.length > 0 ? children : <EmptyState text={text} isCompact={isCompact} />}
      {(pageNumber > 1 || hasNextPage) && (
        <div class="row pager">
          {pageNumber > 1 && (
            <a class="button" href={getPagePath(pageNumber - 1)}>
              Previous
            </a>
          )}
          <span class="secondary">Page {pageNumber}</span>
          {hasNextPage && (
            <a class="button" href={getPagePath(pageNumber + 1)}>
              Next
            </a>
          )}
        </div>
      )}
    </>
  );
}

type TableProps = { label: string; headings: string[]; children: ComponentChildren };

/** Focusable, so that a keyboard can scroll a table that is wider than the screen. */
export function Table({ label, headings, children }: TableProps) {
  return (
    <div class="table" role="region" aria-label={label} tabIndex={0}>
      <table>
        <thead>
          <tr>
            {headings.map((heading) => (
              <th scope="col">{heading}</th>
            ))}
          </tr>
        </thead>
        <tbody>{children}</tbody>
      </table>
    </div>
  );
}
