import type { QueryClient } from '@tanstack/react-query';
import { startCachePersistence } from '@/shared/api/cache-persistence';
import type { CrashReporter } from '@/shared/services/types';
import { getSession, useSessionStore, type Session } from '@/shared/session/session-store';

/**
 * Ties the query cache to the signed-in user: their stored cache is restored now, and a change of
 * user erases it from memory and storage. Resolves, once restored, to the function that unbinds.
 */
export async function bindCacheToUser(queryClient: QueryClient, { reportError }: CrashReporter) {
  const startPersistence = (session: Session | null) =>
    session && startCachePersistence(queryClient, session.userId);
  let persistence = startPersistence(getSession());

  const unsubscribe = useSessionStore.subscribe(({ session }, previous) => {
    if (session?.userId === previous.session?.userId) return;
    persistence?.stop();
    persistence?.erase().catch(reportError);
    queryClient.clear();
    persistence = startPersistence(session);
  });
  await persistence?.restored.catch(reportError);

  return () => {
    unsubscribe();
    persistence?.stop();
    queryClient.clear();
  };
}
