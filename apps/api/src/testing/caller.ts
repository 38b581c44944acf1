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

export interface Answer {
  status: number;
  headers: Headers;
  text: string;
  json: unknown;
}

export interface Asking {
  token?: string;
  /** Sent as it is if it is text, and otherwise as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

/** `route` is like `POST /auth/signin`. */
export async function ask(origin: string, route: string, asking: Asking = {}): Promise<Answer> {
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
export const refusalIn = ({ status, json }: Answer): string =>
  `${status} ${errorReply.parse(json).error.code}`;

export const newCredentials = (): Credentials => ({
  email: `${randomUUID()}@example.com`,
  password: 'squat before sunrise',
});

/** One sign-in, talking to one server. Every answer is checked against the wire schemas. */
export class Member {
  constructor(
    readonly origin: string,
    readonly credentials: Credentials,
    readonly tokens: TokenReply,
  ) {}

  static async enter(origin: string, route: 'signup' | 'signin', body: Credentials) {
    const { json } = await ask(origin, `POST /auth/${route}`, { body });
    return new Member(origin, body, tokenReply.parse(json));
  }

  static signUp = (origin: string) => Member.enter(origin, 'signup', newCredentials());

  secondPhone = () => Member.enter(this.origin, 'signin', this.credentials);

  via = (origin: string) => new Member(origin, this.credentials, this.tokens);

  ask = (route: string, body?: unknown) =>
    ask(this.origin, route, { token: this.tokens.accessToken, body });

  refresh = (refreshToken = this.tokens.refreshToken) =>
    ask(this.origin, 'POST /auth/refresh', { body: { refreshToken } });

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
