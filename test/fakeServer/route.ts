import type { paths } from "@/types/api";

export type Method = "get" | "post" | "put" | "patch" | "delete";
export type Path<M extends Method> = {
  [P in keyof paths]: paths[P] extends Record<M, object> ? P : never;
}[keyof paths];

type JsonContent<Message> = Message extends { content: { "application/json": infer Body } } ? Body : void;
type Operation<M extends Method, P extends Path<M>> = NonNullable<paths[P][M]>;
type RequestBody<O> = O extends { requestBody?: infer Body } ? JsonContent<NonNullable<Body>> : never;
type Query<O> = O extends { parameters: { query?: infer Parameters } } ? NonNullable<Parameters> : never;
type ResponseBody<O> = O extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

export interface FakeRequest<TQuery = Record<string, unknown>, TBody = unknown> {
  method: Method;
  path: string;
  pathParams: Record<string, string>;
  query: TQuery;
  body: TBody;
  authorization: string | null;
}

export interface Route {
  method: Method;
  pathTemplate: string;
  handle(request: FakeRequest<unknown>): unknown;
}

/** A handler throws this to answer with the API's error body. */
export class FakeApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(code);
  }
}

/** Declares a handler whose query, body and response are typed from the server's OpenAPI description. */
export function defineRoute<M extends Method, P extends Path<M>>(
  method: M,
  pathTemplate: P,
  handle: (
    request: FakeRequest<Query<Operation<M, P>>, RequestBody<Operation<M, P>>>,
  ) => ResponseBody<Operation<M, P>> | Promise<ResponseBody<Operation<M, P>>>,
): Route {
  return { method, pathTemplate, handle };
}

/** Returns the values of the {parameters} of pathTemplate in path, or null if path does not match. */
export function matchPath(pathTemplate: string, path: string): Record<string, string> | null {
  const match = new RegExp(`^${pathTemplate.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`).exec(path);
  return match && { ...match.groups };
}
