/** Reduces the typographic variants of digits, quotes, dashes and tolerances to one form. */
export function normalizeText(text: string): string {
  return text
    .replace(/[™®]/g, ' ')
    .normalize('NFKC')
    .replace(/\r\n?/g, '\n')
    .replace(/(?:(?!\n)[\s\p{C}])+/gu, ' ')
    .replace(/[“”〃]|['‘’′`]{2}/g, '"')
    .replace(/[‐-―−~〜]/g, '-')
    .replace(/[✕✖]/g, '×')
    .replace(/[⁄∕]/g, '/')
    .replace(/(?<![\d,])(\d{1,3}),(\d{1,2})(?= ?(?:%|c?m\b|oz|米))/gi, '$1.$2')
    .replace(/(?<![\d,])(\d),(\d{3})(?!\d)/g, '$1$2')
    .replace(/\( ?(?:±|\+\/?-) ?[\d.]+ ?%? ?\)|(?:±|\+\/?-) ?[\d.]+ ?%?/g, '')
    .replace(/(?<=\p{sc=Han}) (?=\p{sc=Han})/gu, '')
    .replace(/(?<![\d.])([1-3])米(\d{1,2})(?![\d%])/g, '$1.$2米')
    .replace(/ {2,}/g, ' ');
}
