export interface UrlOpener {
  /** Opens `url` in another app; rejects if none can. */
  openUrl(url: string): Promise<void>;
}
