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

/** Returns the element of `colours` that `colour` names. */
export function findColour(
  colours: string[],
  colour: string,
): string | undefined {
  const key = buildColourKey(colour);
  return (
    colours.find(candidate => candidate === colour) ??
    colours.find(candidate => buildColourKey(candidate) === key)
  );
}
