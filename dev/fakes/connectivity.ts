import type {Connectivity} from '../../src/platform/connectivity';

/** An airplane mode switch. */
export class FakeConnectivity implements Connectivity {
  private hasNetwork = true;
  private readonly listeners = new Set<() => void>();

  isOnline(): boolean {
    return this.hasNetwork;
  }

  setOnline(isOnline: boolean): void {
    this.hasNetwork = isOnline;
    this.listeners.forEach(listener => listener());
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
