import { AppText } from './app-text';
import { useAnnouncement } from './use-announcement';

/** The line below a field: its error, or else its hint. */
export function FieldMessage({ error, hint }: { error?: string; hint?: string }) {
  useAnnouncement(error);
  if (error) {
    return (
      <AppText role="alert" variant="small" color="error">
        {error}
      </AppText>
    );
  }
  if (!hint) return null;
  return (
    <AppText variant="caption" color="textSecondary">
      {hint}
    </AppText>
  );
}
