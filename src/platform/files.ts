/** A file on this device. `Files.readBytes` and `<Image>` accept its `uri`. */
export interface LocalFile<MimeType extends string = string> {
  uri: string;
  mimeType: MimeType;
}

export interface FileLocation {
  /** The system may delete `temporary` files when storage is low. */
  storage: 'persistent' | 'temporary';
  /** A relative path with `/` separators, such as `media/logo.png`. */
  path: string;
}

/**
 * App-private file storage. A URI is valid only until the app restarts: store
 * the `FileLocation` and resolve it with `findUri`.
 */
export interface Files {
  /** Rejects when no file exists at `uri`. */
  readBytes(uri: string): Promise<Uint8Array>;
  /** Creates or replaces the file, with its directories, and returns its URI. */
  writeBytes(location: FileLocation, bytes: Uint8Array): Promise<string>;
  /** Like `writeBytes`, with `text` encoded as UTF-8. */
  writeText(location: FileLocation, text: string): Promise<string>;
  /** Returns `null` when no file exists at `location`. */
  findUri(location: FileLocation): Promise<string | null>;
  /** Deletes the persistent directory at `path` recursively, if it exists. */
  deleteDirectory(path: string): Promise<void>;
}
