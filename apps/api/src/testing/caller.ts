import { randomUUID } from 'node:crypto';

import {
  type Change,
  type Credentials,
  errorReply,
  pullReply,
  type PullReply,
  pushReply,
  type PushResult,
  tokenReply,
  type TokenReply,
} from '@rlt/records';

export interface TestResponse {
  status: number;
  headers: Headers;
  text: string;
  json: unknown;
}

export interface RequestOptions {
  token?: string;
  /** Sent as it is if it is text, and otherwise as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

/** `route` is like `POST /auth/signin`. */
export async function sendRequest(
  origin: string,
  route: string,
  asking: RequestOptions = {},
): Promise<TestResponse> {
  const { token, body } = asking;
  const [method, path] = route.split(' ');
  const response = await fetch(origin + path, {
    method,
    body: typeof body === 'string' ? body : JSON.stringify(body),
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
      ...asking.headers,
    },
  });
  const { status, headers } = response;
  const text = await response.text();
  const isJson = headers.get('content-type')?.startsWith('application/json');
  return { status, headers, text, json: isJson ? JSON.parse(text) : undefined };
}

/** Like `401 unauthorized`. Fails unless the body has the one error shape. */
export const errorOf = ({ status, json }: TestResponse): string =>
  `${status} ${errorReply.parse(json).error.code}`;

export const newCredentials = (): Credentials => ({
  email: `${randomUUID()}@example.com`,
  password: 'squat before sunrise',
});

/** One sign-in, talking to one server. Every answer is checked against the wire schemas. */
export class TestClient {
  constructor(
    readonly origin: string,
    readonly credentials: Credentials,
    readonly tokens: TokenReply,
  ) {}

  static async enter(origin: string, route: 'signup' | 'signin', body: Credentials) {
    const { json } = await sendRequest(origin, `POST /auth/${route}`, { body });
    return new TestClient(origin, body, tokenReply.parse(json));
  }

  static signUp = (origin: string) => TestClient.enter(origin, 'signup', newCredentials());

  secondPhone = () => TestClient.enter(this.origin, 'signin', this.credentials);

  via = (origin: string) => new TestClient(origin, this.credentials, this.tokens);

  ask = (route: string, body?: unknown) =>
    sendRequest(this.origin, route, { token: this.tokens.accessToken, body });

  refresh = (refreshToken = this.tokens.refreshToken) =>
    sendRequest(this.origin, 'POST /auth/refresh', { body: { refreshToken } });

  async push(...changes: unknown[]): Promise<PushResult[]> {
    return pushReply.parse((await this.ask('POST /sync/push', { changes })).json).results;
  }

  async pull(since = ''): Promise<PullReply> {
    return pullReply.parse((await this.ask(`GET /sync/pull?since=${since}`)).json);
  }

  async everything(since = ''): Promise<Change[]> {
    const { changes, cursor, more } = await this.pull(since);
    return more ? [...changes, ...(await this.everything(cursor))] : changes;
  }
}
