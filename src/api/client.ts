import axios, {
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
  isAxiosError,
} from 'axios';
import {jwtDecode} from 'jwt-decode';
import type {RequestBodyOf, ResponseBodyOf, Tokens} from '../../models';
import type {paths} from '../../models/api.generated';
import {AppError} from '../domain/errors';
import type {Session} from '../domain/session';
import type {Connectivity} from '../platform/connectivity';
import type {TokenStorage} from '../platform/tokenStorage';
import {convertHttpError} from './httpErrors';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type ParametersOf<Operation> = Operation extends {
  parameters: {path?: infer Path; query?: infer Query};
}
  ? {path?: Path; query?: Query}
  : never;

interface RequestOptions {
  path?: unknown;
  query?: unknown;
  body?: unknown;
  /** A binary body, sent instead of `body`. */
  file?: {content: Uint8Array; contentType: string};
  timeoutMs?: number;
  /** Throws a 401 instead of refreshing the tokens. */
  skipsRefresh?: boolean;
}

type OperationOptions<Operation> = RequestOptions &
  ParametersOf<Operation> & {body?: RequestBodyOf<Operation>};

export interface ApiClientOptions {
  apiUrl: string;
  tokenStorage: TokenStorage;
  connectivity: Connectivity;
}

const DEFAULT_TIMEOUT_MS = 30_000;

function buildRequestConfig(
  method: Method,
  pathTemplate: string,
  options: RequestOptions,
): AxiosRequestConfig {
  const {path, query, body, file, timeoutMs = DEFAULT_TIMEOUT_MS} = options;
  return {
    method,
    url: pathTemplate.replace(/\{(\w+)\}/g, (_, name: string) =>
      encodeURIComponent(Object(path)[name]),
    ),
    params: query,
    // axios sends a view's whole buffer, so the bytes are copied into one of their own.
    data: file ? new Uint8Array(file.content).buffer : body,
    headers: file ? {'Content-Type': file.contentType} : {},
    timeout: timeoutMs,
  };
}

/** Calls the server with the stored tokens. Every failure is an `AppError`. */
export class ApiClient {
  /** Runs when the server has refused the refresh token, before the sign-out. If it throws, the tokens stay. */
  onRefreshRefused?: () => Promise<void>;
  private readonly options: ApiClientOptions;
  private readonly http: AxiosInstance;
  private readonly sessionListeners = new Set<
    (session: Session | null) => void
  >();
  private tokens: Tokens | null = null;
  private pendingRefresh: Promise<void> | null = null;

  constructor(options: ApiClientOptions) {
    this.options = options;
    this.http = axios.create({baseURL: options.apiUrl});
  }

  get apiUrl(): string {
    return this.options.apiUrl;
  }

  get accessToken(): string | undefined {
    return this.tokens?.accessToken;
  }

  getSession(): Session | null {
    if (!this.tokens) {
      return null;
    }
    const {userId, shopId, role, deviceId, deviceCode} = jwtDecode<Session>(
      this.tokens.accessToken,
    );
    return {userId, shopId, role, deviceId, deviceCode};
  }

  /** Calls `listener` after each sign-in, token refresh and sign-out. */
  addSessionListener(listener: (session: Session | null) => void): void {
    this.sessionListeners.add(listener);
  }

  async loadStoredTokens(): Promise<void> {
    this.tokens = await this.options.tokenStorage.loadTokens();
  }

  async setTokens(tokens: Tokens | null): Promise<void> {
    const {tokenStorage} = this.options;
    await (tokens
      ? tokenStorage.saveTokens({
          accessToken: tokens.accessToken,
          refreshToken: tokens.refreshToken,
        })
      : tokenStorage.clearTokens());
    this.tokens = tokens;
    this.sessionListeners.forEach(listener => listener(this.getSession()));
  }

  /** Concurrent callers share one refresh. A refused refresh token signs the user out. */
  refreshTokens(): Promise<void> {
    this.pendingRefresh ??= this.exchangeRefreshToken().finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  async requestJson<Path extends keyof paths, Verb extends Method>(
    method: Verb,
    path: Path,
    options?: OperationOptions<paths[Path][Verb]>,
  ): Promise<ResponseBodyOf<paths[Path][Verb]>> {
    const config = buildRequestConfig(method, path, options ?? {});
    const response = await (options?.skipsRefresh
      ? this.sendRequest(config)
      : this.sendWithRefresh(config));
    return response.data;
  }

  async requestBytes<Path extends keyof paths, Verb extends Method>(
    method: Verb,
    path: Path,
    options?: OperationOptions<paths[Path][Verb]>,
  ): Promise<Uint8Array> {
    const config = buildRequestConfig(method, path, options ?? {});
    return new Uint8Array(
      (await this.sendWithRefresh({...config, responseType: 'arraybuffer'}))
        .data,
    );
  }

  private async exchangeRefreshToken(): Promise<void> {
    const tokens = this.tokens;
    const response = await this.sendRequest(
      buildRequestConfig('post', '/auth/refresh', {
        body: {refreshToken: tokens?.refreshToken},
      }),
    ).catch(error => {
      if (isUnauthenticated(error)) {
        return null;
      }
      throw error;
    });
    if (!response && this.tokens === tokens) {
      await this.onRefreshRefused?.();
    }
    // The user may have signed out during the request.
    if (this.tokens === tokens) {
      await this.setTokens(response?.data ?? null);
    }
  }

  private async sendWithRefresh(
    config: AxiosRequestConfig,
  ): Promise<AxiosResponse> {
    const deviceId = this.getSession()?.deviceId;
    try {
      return await this.sendRequest(config);
    } catch (error) {
      // A request is never repeated with the tokens of a later sign-in.
      if (
        !isUnauthenticated(error) ||
        !deviceId ||
        this.getSession()?.deviceId !== deviceId
      ) {
        throw error;
      }
      await this.refreshTokens();
      if (this.getSession()?.deviceId !== deviceId) {
        throw error;
      }
      return this.sendRequest(config);
    }
  }

  private async sendRequest(
    config: AxiosRequestConfig,
  ): Promise<AxiosResponse> {
    if (!this.options.connectivity.isOnline()) {
      throw new AppError('needsNetwork');
    }
    const authorization = this.tokens && {
      Authorization: `Bearer ${this.tokens.accessToken}`,
    };
    try {
      return await this.http.request({
        ...config,
        headers: {...config.headers, ...authorization},
      });
    } catch (error) {
      throw isAxiosError(error) ? convertHttpError(error) : error;
    }
  }
}

function isUnauthenticated(error: unknown): boolean {
  return error instanceof AppError && error.code === 'unauthenticated';
}
