import type { ErrorRequestHandler } from 'express';
import { sendPage } from '../infrastructure/html/document.js';
import { ApiError } from '../infrastructure/http/api-error.js';
import { toApiError } from '../infrastructure/http/error-handler.js';
import type { Logger } from '../infrastructure/logger.js';
import { MessageLayout } from './components/layout.js';
import { CsrfError, SessionMissingError } from './session.js';
import { getReturnPath, SIGN_IN_PATH } from './urls.js';

type ErrorDescription = { status: number; title: string; text: string };

function describeError(error: unknown): ErrorDescription {
  if (error instanceof CsrfError) {
    return {
      status: 403,
      title: 'This form has expired',
      text: 'Nothing changed. Go back and try again.',
    };
  }
  const { status, fields, message } = toApiError(error);
  if (status === 404) return { status, title: 'Not found', text: 'It may have been deleted.' };
  if (status === 429) {
    return { status, title: 'Too many attempts', text: 'Wait a while, then try again.' };
  }
  if (status >= 500) {
    return { status, title: 'Something went wrong', text: 'Try again in a moment.' };
  }

  const reason = fields?.map((field) => field.message).join('. ') ?? message;
  return { status, title: 'Nothing changed', text: `${reason}.` };
}

export function createErrorPageHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    if (error instanceof SessionMissingError) {
      response.redirect(303, SIGN_IN_PATH);
      return;
    }

    const { status, title, text } = describeError(error);
    const context = { method: request.method, path: request.baseUrl + request.path, status };
    if (status >= 500) logger.error({ ...context, error }, 'Console request failed');
    else logger.info(context, 'Console request refused');

    if (error instanceof ApiError) response.set(error.headers);
    sendPage(
      response.status(status),
      <MessageLayout title={title} mood="worried">
        <p>{text}</p>
        <a class="button primary" href={getReturnPath(request)}>
          {request.method === 'POST' ? 'Go back' : 'Open the reports'}
        </a>
      </MessageLayout>,
    );
  };
}
