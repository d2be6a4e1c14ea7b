/** More specific names come first: "navy blue" is navy, and 米白 is ivory. */
const SWATCHES: [pattern: RegExp, color: string][] = [
  [/navy|藏青|藏蓝|深蓝/i, '#1E2A5A'],
  [/indigo|denim|靛|牛仔/i, '#34497E'],
  [/sky|天蓝|浅蓝/i, '#8EC5EC'],
  [/ivory|cream|greige|natural|ecru|米白|本白|坯|本色/i, '#F1EAD6'],
  [/khaki|beige|camel|sand|卡其|驼|米色|杏/i, '#BFA878'],
  [/wine|burgundy|maroon|酒红|枣红/i, '#7A1F35'],
  [/olive|army|军绿|橄榄/i, '#66702F'],
  [/pink|rose|粉|玫/i, '#F2A1BD'],
  [/black|黑/i, '#17171A'],
  [/white|白/i, '#FFFFFF'],
  [/gr[ae]y|charcoal|灰/i, '#8B919A'],
  [/\bred|红/i, '#D2283C'],
  [/orange|橙|橘/i, '#F08A2C'],
  [/yellow|gold|黄|金/i, '#EFC632'],
  [/green|绿/i, '#2F9160'],
  [/blue|蓝/i, '#2D62C9'],
  [/purple|violet|紫/i, '#7C4DB3'],
  [/brown|coffee|棕|咖|褐/i, '#75502F'],
];

/** Approximates a fabric colour from its name. Undefined when the name has no known colour word. */
export function findSwatchColor(colourName: string): string | undefined {
  return SWATCHES.find(([pattern]) => pattern.test(colourName))?.[1];
}
