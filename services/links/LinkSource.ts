/** The URLs with which the system opens the app. */
export interface LinkSource {
  /** Returns the URL that launched the app, or null for an ordinary launch. */
  getInitialUrl(): Promise<string | null>;
  /** Reports the URLs opened while the app runs. Returns the function that removes `listener`. */
  addUrlListener(listener: (url: string) => void): () => void;
}
