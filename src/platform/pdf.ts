import type {LocalFile} from './files';

export interface Pdf {
  /**
   * Renders `html` to a temporary portrait A4 file with 12 mm margins.
   * `html` must set no `@page` margin, and must embed images as `data:` URIs.
   */
  renderHtml(html: string): Promise<LocalFile>;
}
