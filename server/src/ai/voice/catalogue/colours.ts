import {splitName} from '../tokens.js';

/** Colours that are recognised even when no product lists them. Each row holds synonyms. */
const COLOUR_SYNONYMS = [
  ['black', '黑色'],
  ['white', '白色'],
  ['red', '红色'],
  ['blue', '蓝色'],
  ['green', '绿色'],
  ['yellow', '黄色'],
  ['grey', 'gray', '灰色'],
  ['navy', 'navy blue', '藏青色', '藏蓝色'],
  ['pink', '粉色', '粉红色'],
  ['purple', '紫色'],
  ['orange', '橙色', '橘色'],
  ['brown', '棕色', '咖啡色'],
  ['beige', '米色'],
  ['khaki', '卡其色'],
  ['off-white', '米白色'],
  ['cream', '奶白色'],
  ['ivory', '象牙白'],
  ['burgundy', 'wine red', '酒红色'],
  ['dark blue', '深蓝色'],
  ['light blue', '浅蓝色'],
  ['dark green', '墨绿色'],
  ['dark grey', 'dark gray', '深灰色'],
  ['light grey', 'light gray', '浅灰色'],
];

export const COMMON_COLOURS = COLOUR_SYNONYMS.flat();

function removeColourAffixes(colour: string): string {
  return splitName(colour)
    .join('')
    .replace(/^(?:colou?r|no|c)?0*(?=\d)|号?色?$/g, '');
}

const CANONICAL_COLOURS = new Map(
  COLOUR_SYNONYMS.flatMap(synonyms =>
    synonyms.map(synonym => [removeColourAffixes(synonym), synonyms[0]]),
  ),
);

/** Equal for "Navy", "藏青" and "藏青色"; and for "32", "#32" and "32号色". */
export function buildColourKey(colour: string): string {
  const key = removeColourAffixes(colour);
  return CANONICAL_COLOURS.get(key) ?? key;
}

const COLOUR_NUMBER_PATTERN = /(?:\bno\.? ?|#)?(\d+) ?(?:#|号色?)?/i;

/** Returns "32" and "Navy" for "32# Navy" or "Navy (32)", and nothing for a colour that lacks either part. */
export function splitNumberedColour(colour: string): string[] {
  const text = colour.normalize('NFKC');
  const colourNumber = COLOUR_NUMBER_PATTERN.exec(text)?.[1];
  const name = text
    .replace(COLOUR_NUMBER_PATTERN, '')
    .replace(/^\P{L}+|\P{L}+$/gu, '');
  // A single Latin letter is part of a code, as in "C12".
  return colourNumber && !/^[a-z]?$/i.test(name) ? [colourNumber, name] : [];
}

function findNumberedColour(
  colours: string[],
  partKey: string,
): string | undefined {
  const matches = colours.filter(colour =>
    splitNumberedColour(colour).map(buildColourKey).includes(partKey),
  );
  return matches.length === 1 ? matches[0] : undefined;
}

/** Returns the element of `colours` that `colour` names, in full or by a number or name that no other element has. */
export function findColour(
  colours: string[],
  colour: string,
): string | undefined {
  const key = buildColourKey(colour);
  return (
    colours.find(candidate => candidate === colour) ??
    colours.find(candidate => buildColourKey(candidate) === key) ??
    findNumberedColour(colours, key)
  );
}
