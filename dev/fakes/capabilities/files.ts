import {Buffer} from 'node:buffer';
import type {FileLocation, Files, LocalFile} from '../../../src/platform/files';

function buildUri({storage, path}: FileLocation): string {
  return `memory://${storage}/${path}`;
}

function encodeContent(content: Uint8Array | string): Uint8Array {
  return Uint8Array.from(Buffer.from(content));
}

export class FakeFiles implements Files {
  readonly contentsByUri = new Map<string, Uint8Array>();
  private createdFileCount = 0;

  /** Stores `content` as a temporary file, for use in a queued result. */
  createFile<MimeType extends string>(
    content: Uint8Array | string,
    mimeType: MimeType,
  ): LocalFile<MimeType> {
    this.createdFileCount += 1;
    const path = `file-${this.createdFileCount}`;
    return {
      uri: this.storeFile({storage: 'temporary', path}, content),
      mimeType,
    };
  }

  async readBytes(uri: string): Promise<Uint8Array> {
    const bytes = this.contentsByUri.get(uri);
    if (!bytes) {
      throw new Error(`no file exists at uri ${uri}`);
    }
    return bytes;
  }

  async readText(uri: string): Promise<string> {
    return Buffer.from(await this.readBytes(uri)).toString('utf8');
  }

  async writeBytes(location: FileLocation, bytes: Uint8Array): Promise<string> {
    return this.storeFile(location, bytes);
  }

  async writeText(location: FileLocation, text: string): Promise<string> {
    return this.storeFile(location, text);
  }

  async findUri(location: FileLocation): Promise<string | null> {
    const uri = buildUri(location);
    return this.contentsByUri.has(uri) ? uri : null;
  }

  async deleteDirectory(path: string): Promise<void> {
    const prefix = buildUri({storage: 'persistent', path: `${path}/`});
    for (const uri of this.contentsByUri.keys()) {
      if (uri.startsWith(prefix)) {
        this.contentsByUri.delete(uri);
      }
    }
  }

  private storeFile(
    location: FileLocation,
    content: Uint8Array | string,
  ): string {
    const uri = buildUri(location);
    this.contentsByUri.set(uri, encodeContent(content));
    return uri;
  }
}
