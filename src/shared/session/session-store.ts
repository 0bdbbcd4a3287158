import { create } from 'zustand';
import type { Schemas } from '../api/schemas';

export type Session = {
  token: string;
  userId: string;
  /** False until Profile Setup has stored a handle. */
  hasProfile: boolean;
};

export const useSessionStore = create<{ session: Session | null }>(() => ({ session: null }));

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

/** The signed-in user's id. Screens render once more with `undefined` while signing out. */
export function useViewerId(): string | undefined {
  return useSessionStore((state) => state.session?.userId);
}

export function startSession({ token, user }: Schemas['Session']) {
  useSessionStore.setState({
    session: { token, userId: user.id, hasProfile: user.handle !== null },
  });
}

export function markProfileComplete() {
  useSessionStore.setState(({ session }) => ({
    session: session && { ...session, hasProfile: true },
  }));
}

export function endSession() {
  useSessionStore.setState({ session: null });
}
