import type { AppServices } from '../services/types';
import { useSessionStore, type Session } from './session-store';

export const SESSION_STORAGE_KEY = 'session';

export async function restoreSession({ secureStorage }: AppServices) {
  const stored = await secureStorage.getItem(SESSION_STORAGE_KEY);
  useSessionStore.setState({ session: stored ? (JSON.parse(stored) as Session) : null });
}

/** Writes each change of the session to secure storage. Returns the function that stops it. */
export function persistSession({ secureStorage, crashReporter }: AppServices): () => void {
  return useSessionStore.subscribe(({ session }) => {
    const write = session
      ? secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session))
      : secureStorage.deleteItem(SESSION_STORAGE_KEY);
    write.catch(crashReporter.reportError);
  });
}
