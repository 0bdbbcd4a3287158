import type { Request } from 'express';
import { z } from 'zod';

export const CONSOLE_PATH = '/console';
export const SIGN_IN_PATH = '/console/sign-in';

/** Admits console paths only, so that a form cannot redirect to another site. */
const returnFieldSchema = z.object({ returnTo: z.string().regex(/^\/console[\w/-]*(\?|$)/) });

/** The page of the form that `request` posts, or the console's first page. */
export function getReturnPath(request: Request) {
  return returnFieldSchema.safeParse(request.body).data?.returnTo ?? CONSOLE_PATH;
}

/** Parses a path with its query. The origin of the result is arbitrary. */
export function parsePath(path: string) {
  return new URL(path, 'https://console.invalid');
}

/** Returns the path and query of `url`, with `parameters` replacing those of the same name. */
export function formatPath(url: URL, parameters: Record<string, string> = {}) {
  const query = new URLSearchParams({ ...Object.fromEntries(url.searchParams), ...parameters });
  return query.size === 0 ? url.pathname : `${url.pathname}?${query.toString()}`;
}
