/** The build that the package documents for clients. Its compressed table is a fifth of the size of the main entry's. */
declare module 'gbk.js/dist/gbk' {
  /** Encodes a character that GBK lacks as `?`. */
  export function encode(text: string): number[];
}
