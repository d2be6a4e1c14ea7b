import type {LocalFile} from './files';

/** `shared` means that a target app was chosen, not that it delivered. */
export type ShareResult = {status: 'shared'} | {status: 'cancelled'};

/** The system share sheet. */
export interface Sharing {
  /**
   * `fileName` is the name that the recipient sees, with its extension.
   * Characters that file systems reserve are replaced.
   */
  shareFile(file: LocalFile, fileName: string): Promise<ShareResult>;
  shareText(text: string): Promise<ShareResult>;
}
