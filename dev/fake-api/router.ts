import type { Express, Request } from 'express';
import type { paths } from '@/shared/api/generated';
import { ProblemError } from './problem';
import type { FakeState, FakeUser } from './state';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type Json<Body> = { content: { 'application/json': Body } };
type BodyOf<Operation> = Operation extends { requestBody: Json<infer Body> } ? Body : undefined;
type QueryOf<Operation> = Operation extends { parameters: { query?: infer Query } }
  ? NonNullable<Query>
  : never;
type ResultOf<Operation> = Operation extends {
  responses: { 200: Json<infer Result> } | { 201: Json<infer Result> };
}
  ? Result
  : void;

type Input<Operation> = { id: string; body: BodyOf<Operation>; query: QueryOf<Operation> };
type Authentication = { viewer: FakeUser; token: string };

export type Router = ReturnType<typeof createRouter>;

const CREATED_ROUTES = [
  'post /media',
  'post /submissions',
  'post /submissions/{id}/votes',
  'post /submissions/{id}/comments',
];

function authenticateSession(state: FakeState, authorization = ''): Authentication {
  const token = authorization.replace('Bearer ', '');
  const viewer = state.users.find((user) => user.id === state.sessions[token]);
  if (!viewer) throw new ProblemError('session_invalid');
  return { viewer, token };
}

function authenticateProfile(state: FakeState, authorization?: string): Authentication {
  const authentication = authenticateSession(state, authorization);
  if (authentication.viewer.handle === null) throw new ProblemError('profile_incomplete');
  return authentication;
}

/** Registers handlers typed by the generated `paths`; request bodies are trusted to match them. */
export function createRouter(app: Express, state: FakeState) {
  function createRegistrar<Context>(authenticate: (state: FakeState, header?: string) => Context) {
    return <Path extends keyof paths, RouteMethod extends Method>(
      method: RouteMethod,
      path: Path,
      handle: (
        input: Input<paths[Path][RouteMethod]> & Context,
      ) => ResultOf<paths[Path][RouteMethod]>,
    ) => {
      type Operation = paths[Path][RouteMethod];
      type RouteRequest = Request<{ id: string }, unknown, BodyOf<Operation>, QueryOf<Operation>>;
      const status = CREATED_ROUTES.includes(`${method} ${path}`) ? 201 : 200;
      const route = app.route(path.replace('{id}', ':id'));
      route[method as Method]((request: RouteRequest, response) => {
        const { params, body, query, headers } = request;
        const context = authenticate(state, headers.authorization);
        const result = handle({ id: params.id, body, query, ...context });
        if (result === undefined) response.status(204).end();
        else response.status(status).json(result);
      });
    };
  }

  return {
    addPublicRoute: createRegistrar(() => ({})),
    /** Requires a session, with or without a handle. */
    addSessionRoute: createRegistrar(authenticateSession),
    /** Requires a session whose user has a handle. */
    addRoute: createRegistrar(authenticateProfile),
  };
}
