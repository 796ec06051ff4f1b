import { ApiError, hasErrorCode } from '@/lib/api/apiError';
import type { ApiClient } from '@/lib/api/client';
import type { SessionResponse, User } from '@/lib/api/types';
import type { SecureStorage } from '@/lib/device/types';

import { createSessionStore, SIGNED_OUT_STATE, type SessionStore } from './sessionStore';

type SessionOptions = {
  publicApi: ApiClient;
  secureStorage: SecureStorage;
  clearUserData: () => Promise<void>;
  /** Called when the server, not the user, ended the session. */
  onExpired: (wasDeletionPending: boolean) => void;
};

export class Session {
  readonly store: SessionStore;
  private readonly options: SessionOptions;
  private pendingRefresh: Promise<string> | null = null;

  constructor(options: SessionOptions) {
    this.options = options;
    this.store = createSessionStore(options.secureStorage);
  }

  /** Reads secure storage and makes no request. Unreadable storage leaves the user signed out. */
  async restore(): Promise<void> {
    await this.store.persist.rehydrate();
  }

  start({ user, access_token, refresh_token }: SessionResponse): void {
    if (!refresh_token) throw new ApiError('unexpected_response', 'refresh_token is missing');
    this.store.setState({
      user,
      accessToken: access_token,
      refreshToken: refresh_token,
      isDeletionPending: false,
    });
  }

  async end(): Promise<void> {
    // With `persist`, `setState` returns the promise of its write to secure storage.
    await Promise.all([this.store.setState(SIGNED_OUT_STATE), this.options.clearUserData()]);
  }

  updateUser(user: User): void {
    // A response can arrive after its user has signed out.
    if (this.store.getState().user?.id === user.id) this.store.setState({ user });
  }

  /** The next refresh shows the outcome: it succeeds only if the account still exists. */
  setDeletionPending(isDeletionPending: boolean): void {
    this.store.setState({ isDeletionPending });
  }

  /** Concurrent callers share one request. */
  refreshAccessToken(): Promise<string> {
    this.pendingRefresh ??= this.rotateTokens().finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  private async rotateTokens(): Promise<string> {
    const { refreshToken } = this.store.getState();
    if (!refreshToken) throw new ApiError('unauthenticated', 'No refresh token is stored');
    const isCurrentSession = (): boolean => this.store.getState().refreshToken === refreshToken;

    try {
      const response = await this.options.publicApi.request((client, init) =>
        client.POST('/auth/refresh', { ...init, body: { refresh_token: refreshToken } }),
      );
      if (!isCurrentSession()) {
        throw new ApiError('unauthenticated', 'The session ended during the refresh');
      }
      this.start(response);
      return response.access_token;
    } catch (error) {
      if (hasErrorCode(error, 'invalid_refresh_token') && isCurrentSession()) {
        const { isDeletionPending } = this.store.getState();
        await this.end();
        this.options.onExpired(isDeletionPending);
      }
      throw error;
    }
  }
}
