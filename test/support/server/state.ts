import { randomInt, randomUUID } from 'node:crypto';

import type { RepresentativeAuthorization, SessionResponse, User } from '@/lib/api/types';

import { HttpError } from './routing';

export class ServerState {
  users: User[] = [];
  authorizations: RepresentativeAuthorization[] = [];
  accessTokenLifetimeSeconds = 900;
  readonly passwordsByEmail = new Map<string, string>();
  readonly codesByEmail = new Map<string, string>();
  readonly usersByAccessToken = new Map<string, User>();
  readonly usersByRefreshToken = new Map<string, User>();

  findUser(email: string) {
    return this.users.find((user) => user.email === email);
  }

  listAuthorizations({ email }: User) {
    return this.authorizations.filter((authorization) => authorization.rep_email === email);
  }

  /** A first photo and a removal apply at once. Any other photo waits for each company. */
  setPhoto(user: User, photoUrl: string | null) {
    user.photo_url = photoUrl;
    const cards = this.listAuthorizations(user).filter(
      (item) => item.effective_status === 'active',
    );
    for (const card of cards) {
      if (!photoUrl || !card.requires_photo_review) card.rep_photo_url = photoUrl;
      if (!photoUrl) card.photo_status = 'none';
      else card.photo_status = card.requires_photo_review ? 'pending_review' : 'visible';
      card.requires_photo_review ||= photoUrl !== null;
    }
    return user;
  }

  authenticate(accessToken = '') {
    const user = this.usersByAccessToken.get(accessToken);
    if (!user) throw new HttpError(401, 'unauthenticated');
    return user;
  }

  createSession(user: User): SessionResponse {
    const claims = { exp: Date.now() / 1000 + this.accessTokenLifetimeSeconds, jti: randomUUID() };
    const accessToken = `header.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`;
    const refreshToken = randomUUID();
    this.usersByAccessToken.set(accessToken, user);
    this.usersByRefreshToken.set(refreshToken, user);
    return { access_token: accessToken, refresh_token: refreshToken, user };
  }

  endSessions() {
    this.usersByAccessToken.clear();
    this.usersByRefreshToken.clear();
  }

  issueCode(email: string) {
    this.codesByEmail.set(email, String(randomInt(100_000, 1_000_000)));
  }

  /** Consumes the code, confirms the account and starts a session. */
  redeemCode({ email, code, password }: { email: string; code: string; password?: string }) {
    const user = this.findUser(email);
    if (!user || this.codesByEmail.get(email) !== code) throw new HttpError(400, 'invalid_code');
    this.codesByEmail.delete(email);
    if (password) this.passwordsByEmail.set(email, password);
    return this.createSession(user);
  }
}
