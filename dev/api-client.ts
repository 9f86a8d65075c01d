import type { ErrorBody } from '@chageun/domain/contracts/errors';
import type { RequestOf, ResponseOf, Route } from '@chageun/domain/contracts/route';

/** A request that need not fit its contract. `image` is the photo of an upload route. */
export interface AnyRequest {
  params?: unknown;
  query?: unknown;
  body?: unknown;
  image?: Uint8Array;
}

export interface Answer<R extends Route> {
  status: number;
  headers: Headers;
  /** JSON when the server sent JSON, and otherwise the bytes. */
  body: ResponseOf<R> & Partial<ErrorBody>;
}

export class Refusal extends Error {
  readonly code: ErrorBody['code'] | undefined;

  constructor(
    route: Route,
    readonly status: number,
    body: Partial<ErrorBody>,
  ) {
    super(`${route.method} ${route.path} answered ${status} ${JSON.stringify(body)}`);
    this.code = body.code;
  }
}

export function pathOf(route: Route, { params, query }: AnyRequest = {}): string {
  const named = new Map(Object.entries(params ?? {}));
  const path = route.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(named.get(name))),
  );
  const search = new URLSearchParams();
  for (const [name, value] of Object.entries(query ?? {})) {
    for (const item of [value ?? []].flat()) search.append(name, String(item));
  }
  return search.size > 0 ? `${path}?${search.toString()}` : path;
}

/** Calls a running server over HTTP as one person. Sample data, tests and benchmarks share it. */
export class ApiClient {
  readonly headers: Record<string, string>;

  constructor(
    readonly url: string,
    token?: string,
  ) {
    this.headers = token ? { authorization: `Bearer ${token}` } : {};
  }

  /** Throws a `Refusal` unless the server accepts, and a zod error if the answer breaks its contract. */
  async call<R extends Route>(
    route: R,
    request?: RequestOf<R> & Pick<AnyRequest, 'image'>,
  ): Promise<ResponseOf<R>> {
    const { status, body } = await this.attempt(route, request);
    if (status >= 300) throw new Refusal(route, status, body);
    route.response?.parse(body);
    return body;
  }

  /** Returns whatever the server answers. */
  async attempt<R extends Route>(route: R, request: AnyRequest = {}): Promise<Answer<R>> {
    const response = await fetch(this.url + pathOf(route, request), {
      method: route.method,
      headers: { ...this.headers, ...(request.body !== undefined && { 'content-type': 'application/json' }) },
      body: request.image ? formWith(request.image) : JSON.stringify(request.body),
    });
    return {
      status: response.status,
      headers: response.headers,
      body: (await bodyOf(response)) as Answer<R>['body'],
    };
  }
}

function formWith(image: Uint8Array): FormData {
  const form = new FormData();
  form.append('image', new Blob([new Uint8Array(image)], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

async function bodyOf(response: Response): Promise<unknown> {
  if (response.status === 204) return undefined;
  if (response.headers.get('content-type')?.includes('json')) return response.json();
  return Buffer.from(await response.arrayBuffer());
}
