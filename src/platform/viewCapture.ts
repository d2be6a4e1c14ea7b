import type {Component, RefObject} from 'react';
import type {LocalFile} from './files';

export type ViewRef = RefObject<Component | null>;

export interface ViewCapture {
  /**
   * Renders a mounted `View`, including any part that is scrolled off screen,
   * to a temporary file. The view needs `collapsable={false}` and an opaque
   * background.
   */
  capturePng(viewRef: ViewRef): Promise<LocalFile<'image/png'>>;
}
