import { BUSINESS_HEADER, errorReply, PROTOCOL, PROTOCOL_HEADER, tokensReply, type Tokens } from '@dairy/domain';
import { z } from 'zod';
import { CallFailure, TIMEOUT_MS, type HttpRequest, type Transport } from './transport';

/** The reply of a call that answers with no body, for which a Wi-Fi login page cannot pass. */
export const noContent = z.literal('');

export interface CallOptions {
  body?: unknown;
  query?: Record<string, string | undefined>;
  timeoutMs?: number;
  /** Without this, the server answers only while the user is still in the phone's business. */
  anyBusiness?: boolean;
}

export interface Credentials {
  businessId?: string;
  /** Null if there are none. A failed read throws, and is no sign-out. */
  read(): Promise<Tokens | null>;
  write(tokens: Tokens): Promise<void>;
  onExpired(): void;
}

/** Calls one server as one user. Only a reply in the expected shape counts as the server's. */
export class ServerClient {
  private tokens: Tokens | null = null;

  constructor(
    private readonly transport: Transport,
    private readonly address: string,
    private readonly credentials?: Credentials,
  ) {}

  /** Resolves with the parsed reply, or throws a `CallFailure`. An expired token is refreshed once. */
  async call<Reply>(
    method: HttpRequest['method'],
    path: string,
    reply: z.ZodType<Reply>,
    options: CallOptions = {},
  ): Promise<Reply> {
    const { credentials } = this;
    if (!credentials) return this.send(method, path, reply, options);
    const tokens = (this.tokens ??= await credentials.read());
    if (!tokens) throw this.expire(credentials);
    try {
      return await this.send(method, path, reply, options, tokens);
    } catch (error) {
      if (!isUnauthorised(error)) throw error;
    }
    const body = { refreshToken: tokens.refreshToken };
    const fresh = await this.send('POST', '/auth/refresh', tokensReply, { body }).catch((error: unknown) => {
      throw isUnauthorised(error) ? this.expire(credentials) : error;
    });
    this.tokens = fresh;
    // The stored refresh token stays good, so a failure to store the new pair costs only another refresh.
    await credentials.write(fresh).catch(() => undefined);
    return this.send(method, path, reply, options, fresh);
  }

  private expire(credentials: Credentials): CallFailure {
    credentials.onExpired();
    return new CallFailure('expired');
  }

  private async send<Reply>(
    method: HttpRequest['method'],
    path: string,
    reply: z.ZodType<Reply>,
    { body, query = {}, timeoutMs = TIMEOUT_MS, anyBusiness }: CallOptions,
    tokens?: Tokens,
  ): Promise<Reply> {
    const headers: HttpRequest['headers'] = { [PROTOCOL_HEADER]: String(PROTOCOL) };
    // Not translated: an HTTP header.
    if (tokens) headers.authorization = `Bearer ${tokens.accessToken}`;
    if (this.credentials?.businessId && !anyBusiness) headers[BUSINESS_HEADER] = this.credentials.businessId;
    const search = String(
      new URLSearchParams(Object.entries(query).filter((pair): pair is [string, string] => pair[1] !== undefined)),
    );
    const url = this.address + path + (search && `?${search}`);
    const { status, body: answer } = await this.transport({ method, url, headers, body, timeoutMs });
    if (status >= 500) throw new CallFailure('busy', status);
    if (status >= 200 && status < 300) {
      const parsed = reply.safeParse(answer);
      if (parsed.success) return parsed.data;
    }
    const refusal = status >= 400 ? errorReply.safeParse(answer).data : undefined;
    throw refusal ? new CallFailure('refused', status, { status, ...refusal }) : new CallFailure('garbled', status);
  }
}

function isUnauthorised(error: unknown): boolean {
  return error instanceof CallFailure && error.refused?.status === 401;
}
