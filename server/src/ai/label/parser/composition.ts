import type {FibreShare} from '../../../schemas/fabricPhoto.js';
import {type TokenGroup, findTokenGroups} from './compositionTokens.js';
import {type Section, getSpecificationText, getValues} from './sections.js';

interface Blend {
  shares: FibreShare[];
  /** The mean number of characters between a number and its fibre. */
  distance: number;
}

/** Allows for rounded shares such as 33/33/33. */
const TOTAL_TOLERANCE = 1;
const LINE_BREAK_DISTANCE = 30;
/** Room for qualifiers, as in "95% organic combed cotton". */
const QUALIFIER_GAP = /^[^\d]{0,28}$/;
const PUNCTUATION_GAP = /^[ :.()=-]{0,3}$/;
const ABBREVIATION = /^[a-z]{1,2}$/;
/** Words that contain a fibre's name but describe a finish or an imitation. */
const NON_FIBRE_WORDS =
  /毛[圈巾]|[磨拉抓起]毛|棉毛布|弹力(?![丝纤])|[高微面]弹|仿真?[丝棉麻毛]|[棉麻毛丝]手?感|丝光(?!棉)|(?:cotton|linen|silk|wool)[ -](?:look|like|feel|touch)/g;
const PURE_PREFIX = /(?:[全纯純]|\b(?:pure|all)[ -])$/;

/** Pairs the fibres of one group with the numbers of the other, in either order. */
function pairGroups(
  text: string,
  first: TokenGroup,
  second: TokenGroup,
): Blend | null {
  const percents = [...first.percents, ...second.percents];
  if (first.text === 'cvc' || second.text === 'cvc') {
    // "Chief value cotton" has the larger share, whichever is printed first.
    percents.sort((left, right) => right - left);
  }
  // A single share belongs to the nearest fibre, as in "100% polyester linen look".
  const fibres =
    percents.length === 1
      ? [...first.fibres.slice(-1), ...second.fibres.slice(0, 1)]
      : [...new Set([...first.fibres, ...second.fibres])];
  const gap = text.slice(first.end, second.start);
  const isAbbreviated = [first, second].some(group =>
    ABBREVIATION.test(group.text),
  );
  const isExplicit =
    percents.length > 1 ||
    (!isAbbreviated && (first.text + second.text).includes('%'));
  if (
    fibres.length !== percents.length ||
    !(isExplicit ? QUALIFIER_GAP : PUNCTUATION_GAP).test(gap)
  ) {
    return null;
  }
  return {
    shares: fibres.map((fibre, index) => ({
      fibre,
      percent: percents[index] ?? 0,
    })),
    distance: gap.includes('\n') ? LINE_BREAK_DISTANCE : gap.length,
  };
}

/** Reads consecutive pairs from `startIndex` until their shares total 100. */
function readBlend(
  text: string,
  groups: TokenGroup[],
  startIndex: number,
): Blend | null {
  const pairs: Blend[] = [];
  let total = 0;
  for (let index = startIndex; total < 99.95; index += 2) {
    const [first, second] = groups.slice(index, index + 2);
    const pair = first && second && pairGroups(text, first, second);
    // Without a percent sign, "100T" and "C100" are a thread count and a code.
    if (
      !pair ||
      /^(?:100[a-z]{1,3}|[a-z]{1,3}100)$/.test(first.text + second.text)
    ) {
      break;
    }
    pairs.push(pair);
    total += pair.shares.reduce((sum, {percent}) => sum + percent, 0);
  }
  const shares = pairs.flatMap(pair => pair.shares);
  const tolerance = shares.length > 2 ? TOTAL_TOLERANCE : 0.05;
  if (Math.abs(total - 100) > tolerance) {
    return null;
  }
  const distanceSum = pairs.reduce((sum, {distance}) => sum + distance, 0);
  return {shares, distance: distanceSum / pairs.length};
}

function mergeShares(shares: FibreShare[]): FibreShare[] {
  const percentByFibre = new Map<string, number>();
  for (const {fibre, percent} of shares.filter(share => share.percent > 0)) {
    percentByFibre.set(fibre, (percentByFibre.get(fibre) ?? 0) + percent);
  }
  return [...percentByFibre].map(([fibre, percent]) => ({fibre, percent}));
}

function findBlend(text: string): FibreShare[] | null {
  const groups = findTokenGroups(text);
  for (const index of groups.keys()) {
    const blend = readBlend(text, groups, index);
    if (blend) {
      // In "polyester twill 60% cotton 40% polyester", both pairings total 100.
      const shifted = readBlend(text, groups, index + 1);
      const isShiftedCloser = shifted && shifted.distance <= blend.distance;
      return mergeShares(isShiftedCloser ? shifted.shares : blend.shares);
    }
  }
  return null;
}

/** Reads "全棉" or "pure linen", unless a partial percentage contradicts it. */
function findPureFibre(text: string): FibreShare[] | null {
  const fibre = findTokenGroups(text).find(
    group =>
      group.fibres.length === 1 &&
      !ABBREVIATION.test(group.text) &&
      PURE_PREFIX.test(text.slice(0, group.start)),
  )?.fibres[0];
  return fibre && !text.includes('%') ? [{fibre, percent: 100}] : null;
}

function prepareText(text: string): string {
  return text.toLowerCase().replace(NON_FIBRE_WORDS, '_');
}

/** Returns the first blend whose shares total 100, in printed order. */
export function parseComposition(sections: Section[]): FibreShare[] | null {
  const captionedText = prepareText(
    getValues(sections, 'composition').join('\n'),
  );
  const fullText = prepareText(getSpecificationText(sections));
  return (
    findBlend(captionedText) ??
    findPureFibre(captionedText) ??
    findBlend(fullText) ??
    // A name such as "全棉府绸" does not replace shares that are illegible.
    (/\d/.test(captionedText) ? null : findPureFibre(fullText))
  );
}
