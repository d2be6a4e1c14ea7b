export interface Clipboard {
  copyText(text: string): Promise<void>;
  /** Returns an empty string when the clipboard holds no text. */
  readText(): Promise<string>;
}
