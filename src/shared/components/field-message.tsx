import { AppText } from './app-text';
import { useAnnouncement } from './use-announcement';

/** The line below a field: its error, or else its hint. */
export function FieldMessage({ error, hint }: { error?: string; hint?: string }) {
  useAnnouncement(error);
  if (!error && !hint) return null;
  return (
    <AppText
      role={error ? 'alert' : undefined}
      variant="small"
      color={error ? 'error' : 'textSecondary'}
    >
      {error || hint}
    </AppText>
  );
}
