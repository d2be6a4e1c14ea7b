import type {Tokens} from '../../models';
import type {TokenStorage} from '../../src/platform/tokenStorage';

export class FakeTokenStorage implements TokenStorage {
  private tokens: Tokens | null = null;

  async loadTokens(): Promise<Tokens | null> {
    return this.tokens;
  }

  async saveTokens(tokens: Tokens): Promise<void> {
    this.tokens = tokens;
  }

  async clearTokens(): Promise<void> {
    this.tokens = null;
  }
}
