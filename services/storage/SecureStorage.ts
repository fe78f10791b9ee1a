/** Storage that is encrypted by the platform and excluded from backups. */
export interface SecureStorage {
  /** Resolves null only when `key` is absent. A storage failure rejects. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
