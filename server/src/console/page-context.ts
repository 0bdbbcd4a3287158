import { createContext } from 'preact';
import { useContext } from 'preact/hooks';
import type { ConsoleSession } from './session.js';

type PageState = ConsoleSession & {
  now: Date;
  /** Without its notice. Only the path and the query are meaningful. */
  url: URL;
  notice: string | undefined;
};

export const PageContext = createContext<PageState | undefined>(undefined);

export function usePage() {
  const state = useContext(PageContext);
  if (!state) throw new Error('usePage requires a PageContext provider');
  return state;
}
