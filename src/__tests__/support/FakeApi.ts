const API_PREFIX = '/api/v1';

export interface RecordedRequest {
  method: string;
  /** Without `API_PREFIX`. */
  path: string;
  query: Record<string, string>;
  body: unknown;
  bearerToken: string | undefined;
}

/** Returns a JSON body or a `Response`. Throwing simulates a network failure. */
type RequestHandler = (request: RecordedRequest) => unknown;

export function buildErrorResponse(
  status: number,
  code: string,
  details: object = {},
): Response {
  return new Response(JSON.stringify({code, message: code, details}), {status});
}

/** `route` is a method and a path, in which `{name}` matches any one segment. */
function matchesRoute(route: string, request: RecordedRequest): boolean {
  const pattern = new RegExp(`^${route.replace(/{\w+}/g, '[^/]+')}$`);
  return pattern.test(`${request.method} ${request.path}`);
}

async function recordRequest(request: Request): Promise<RecordedRequest> {
  const url = new URL(request.url);
  const isJson = request.headers.get('Content-Type') === 'application/json';
  return {
    method: request.method,
    path: url.pathname.replace(API_PREFIX, ''),
    query: Object.fromEntries(url.searchParams),
    body: isJson ? JSON.parse(await request.text()) : undefined,
    bearerToken: request.headers.get('Authorization')?.replace('Bearer ', ''),
  };
}

function rejectOnAbort(request: Request): Promise<never> {
  return new Promise((_resolve, reject) =>
    request.signal?.addEventListener('abort', () =>
      reject(new Error('Request aborted')),
    ),
  );
}

/** Replaces `fetch`, so tests run the app's real API layer. The latest matching route answers. */
export class FakeApi {
  isReachable = true;
  private readonly handlers: [route: string, handler: RequestHandler][] = [];
  private readonly requests: RecordedRequest[] = [];

  respond(route: string, response: RequestHandler | object | null): this {
    const handler = typeof response === 'function' ? response : () => response;
    this.handlers.unshift([route, handler as RequestHandler]);
    return this;
  }

  /** Answers `route` only where the test has not defined a response. */
  respondByDefault(route: string, body: object | null): this {
    this.handlers.push([route, () => body]);
    return this;
  }

  reject(route: string, status: number, code: string, details?: object): this {
    return this.respond(route, () => buildErrorResponse(status, code, details));
  }

  /** Leaves requests to `route` pending until they time out. */
  neverRespond(route: string): this {
    return this.respond(route, () => new Promise(() => {}));
  }

  getRequests(route: string): RecordedRequest[] {
    return this.requests.filter(request => matchesRoute(route, request));
  }

  readonly fetch = async (request: Request): Promise<Response> => {
    if (!this.isReachable) {
      throw new TypeError('Network request failed');
    }
    return Promise.race([this.handleRequest(request), rejectOnAbort(request)]);
  };

  private async handleRequest(request: Request): Promise<Response> {
    const recordedRequest = await recordRequest(request);
    this.requests.push(recordedRequest);

    const [, handler] =
      this.handlers.find(([route]) => matchesRoute(route, recordedRequest)) ??
      [];
    if (!handler) {
      return buildErrorResponse(404, 'not_found');
    }
    const result = await handler(recordedRequest);
    return result instanceof Response
      ? result
      : new Response(JSON.stringify(result));
  }
}
