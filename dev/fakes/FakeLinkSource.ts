import type { LinkSource } from '@/services/links/LinkSource';

export class FakeLinkSource implements LinkSource {
  /** The URL that the next launch receives. */
  initialUrl: string | null = null;

  private readonly listeners = new Set<(url: string) => void>();

  async getInitialUrl(): Promise<string | null> {
    return this.initialUrl;
  }

  addUrlListener(listener: (url: string) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  openUrl(url: string): void {
    this.listeners.forEach((listener) => listener(url));
  }
}
