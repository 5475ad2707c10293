import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from "axios";
import { readdirSync } from "node:fs";
import { join } from "node:path";

import { FakeApiError, type FakeRequest, matchPath, type Method, type Path, type Route } from "./route";
import { resetStates } from "./state";

const RESOURCE_DIRECTORY = join(__dirname, "resources");

/** Loads the `routes` of each module in resources/. Literal paths come first, so /a/counts wins over /a/{id}. */
function loadResourceRoutes(): Route[] {
  return readdirSync(RESOURCE_DIRECTORY)
    .flatMap((name) => jest.requireActual<{ routes: Route[] }>(join(RESOURCE_DIRECTORY, name)).routes)
    .sort((first, second) => first.pathTemplate.split("{").length - second.pathTemplate.split("{").length);
}

function parseRequest(config: InternalAxiosRequestConfig): FakeRequest {
  return {
    method: config.method as Method,
    path: config.url ?? "",
    pathParams: {},
    query: config.params ?? {},
    body: typeof config.data === "string" ? JSON.parse(config.data) : config.data,
    authorization: config.headers.Authorization?.toString() ?? null,
  };
}

function buildResponse(config: InternalAxiosRequestConfig, status: number, body: unknown): AxiosResponse {
  return { config, status, statusText: "", headers: {}, data: JSON.stringify(body) };
}

/** An in-memory API behind an axios adapter. It serves stored data and leaves business rules to the real server. */
class FakeServer {
  isReachable = true;
  requests: FakeRequest[] = [];
  /** Requests without a route, and exceptions in handlers. Any entry fails the test. */
  handlerErrors: unknown[] = [];
  private routes: Route[] = [];

  resetState(): void {
    this.isReachable = true;
    this.requests = [];
    this.handlerErrors = [];
    this.routes = loadResourceRoutes();
    resetStates();
  }

  /** Answers with route for the rest of the test. Returns a function that removes it. */
  overrideRoute(route: Route): () => void {
    this.routes.unshift(route);
    return () => {
      this.routes = this.routes.filter((candidate) => candidate !== route);
    };
  }

  /** Makes a route answer with an error body, or not at all. Returns a function that restores the route. */
  failRoute<M extends Method>(method: M, pathTemplate: Path<M>, failure: FakeApiError | "timeout" | "network_error") {
    const error =
      failure instanceof FakeApiError
        ? failure
        : new AxiosError(failure, failure === "timeout" ? AxiosError.ETIMEDOUT : AxiosError.ERR_NETWORK);
    return this.overrideRoute({ method, pathTemplate, handle: () => Promise.reject(error) });
  }

  /** Keeps a route's requests pending until the returned function is called. */
  delayRoute<M extends Method>(method: M, pathTemplate: Path<M>): () => void {
    const continuations: (() => void)[] = [];
    const removeOverride = this.overrideRoute({
      method,
      pathTemplate,
      handle: (request) =>
        new Promise<void>((resolve) => continuations.push(resolve)).then(() => this.dispatchRequest(request)),
    });
    return () => {
      removeOverride();
      continuations.forEach((continueRequest) => continueRequest());
    };
  }

  getRequests<M extends Method>(method: M, pathTemplate: Path<M>): FakeRequest[] {
    return this.requests.filter((request) => request.method === method && matchPath(pathTemplate, request.path));
  }

  handleRequest = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    if (!this.isReachable) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    const request = parseRequest(config);
    this.requests.push(request);
    try {
      return buildResponse(config, 200, await this.dispatchRequest(request));
    } catch (error) {
      if (error instanceof FakeApiError) {
        const { status, code, message, details } = error;
        const response = buildResponse(config, status, { code, message, details });
        throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
      }
      if (!(error instanceof AxiosError)) this.handlerErrors.push(error);
      throw error;
    }
  };

  private dispatchRequest(request: FakeRequest<unknown>): unknown {
    for (const route of this.routes) {
      const pathParams = route.method === request.method && matchPath(route.pathTemplate, request.path);
      if (pathParams) return route.handle({ ...request, pathParams });
    }
    throw new Error(`test/fakeServer/resources has no route for method=${request.method} path=${request.path}`);
  }
}

export const fakeServer = new FakeServer();
