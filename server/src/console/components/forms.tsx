import type { ComponentChildren } from 'preact';
import { usePage } from '../page-context.js';
import { formatPath } from '../urls.js';

type ActionFormProps = { action: string; class?: string; children: ComponentChildren };

/** Posts with the CSRF token, and returns to the current page. */
export function ActionForm({ children, ...attributes }: ActionFormProps) {
  const { csrfToken, url } = usePage();
  return (
    <form method="post" {...attributes}>
      <input type="hidden" name="csrfToken" value={csrfToken} />
      <input type="hidden" name="returnTo" value={formatPath(url)} />
      {children}
    </form>
  );
}

type ActionButtonProps = { action: string; label: string; variant?: 'primary' | 'destructive' };

export function ActionButton({ action, label, variant }: ActionButtonProps) {
  return (
    <ActionForm action={action}>
      <button class={`button ${variant ?? ''}`}>{label}</button>
    </ActionForm>
  );
}

type ConfirmedActionProps = {
  action: string;
  label: string;
  confirmLabel: string;
  children: ComponentChildren;
};

/** Discloses the consequences in `children` before it offers the button that submits. */
export function ConfirmedAction({ action, label, confirmLabel, children }: ConfirmedActionProps) {
  return (
    <details class="confirmation">
      <summary class="button destructive">{label}</summary>
      <ActionForm action={action} class="stack">
        {children}
        <button class="button primary">{confirmLabel}</button>
      </ActionForm>
    </details>
  );
}
