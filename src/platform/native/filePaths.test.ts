import {
  convertPathToUri,
  convertUriToPath,
  sanitizeFileName,
} from './filePaths';

describe('convertPathToUri', () => {
  it('escapes URI delimiters and non-ASCII characters', () => {
    expect(convertPathToUri('/cache/林 #1 100%.pdf')).toBe(
      'file:///cache/%E6%9E%97%20%231%20100%25.pdf',
    );
  });
});

describe('convertUriToPath', () => {
  it('decodes a file URI', () => {
    expect(convertUriToPath('file:///cache/%E6%9E%97%20100%25.csv')).toBe(
      '/cache/林 100%.csv',
    );
  });

  it('returns a content URI unchanged', () => {
    const uri = 'content://downloads/document/raw%3A12';

    expect(convertUriToPath(uri)).toBe(uri);
  });
});

describe('sanitizeFileName', () => {
  it('replaces path separators and control characters', () => {
    expect(sanitizeFileName('T/C 65\\35\n林.pdf')).toBe('T_C 65_35_林.pdf');
  });

  it('truncates a long name and keeps the extension', () => {
    expect(sanitizeFileName(`${'林'.repeat(200)}.xlsx`)).toBe(
      `${'林'.repeat(60)}.xlsx`,
    );
  });
});
