import type { Request, Response } from 'express';
import type { VNode } from 'preact';
import type { z } from 'zod';
import { sendPage } from '../infrastructure/html/document.js';
import { parseInput } from '../infrastructure/http/validation.js';
import type { Services } from '../services.js';
import { noticeSchema } from './notices.js';
import { PageContext } from './page-context.js';
import { requireSession } from './session.js';
import { parsePath } from './urls.js';

/** `inputSchema` receives the query and the path parameters as one object. */
export function definePage<Input>(
  path: string,
  inputSchema: z.ZodType<Input>,
  render: (input: Input, services: Services) => Promise<VNode>,
) {
  async function serve(request: Request, response: Response, services: Services) {
    const session = await requireSession(request, services);
    const input = parseInput(inputSchema, { ...request.query, ...request.params }, 'query');
    const page = await render(input, services);

    const url = parsePath(request.originalUrl);
    url.searchParams.delete('notice');
    const notice = noticeSchema.parse(request.query.notice);
    const state = { ...session, url, notice, now: services.clock.now() };
    sendPage(response, <PageContext.Provider value={state}>{page}</PageContext.Provider>);
  }

  return { path, serve };
}
