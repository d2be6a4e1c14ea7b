import {
  type Box,
  clusterBoxes,
  getHorizontalGap,
  getVerticalGap,
  getVerticalOverlap,
  mergeBoxes,
} from './box.js';
import {type Glyph, findGlyphs} from './glyphs.js';
import type {GreyImage} from './greyImage.js';
import {flattenLight} from './ink.js';
import {eraseTableRules} from './tableRules.js';
import {TEXT_HEIGHT} from './textRegion.js';
import {getQuantile} from './quantile.js';

/** A run of characters without a wide gap: one line, or one table cell. */
export interface TextSegment extends Box {
  darkness: GreyImage;
  peakDarkness: number;
}

const MAX_SEGMENT_COUNT = 60;
const MAX_WORD_GAP = TEXT_HEIGHT * 1.6;
const MAX_LETTER_GAP = TEXT_HEIGHT * 0.5;
const BASELINE_TOLERANCE = 2;

/** Rejects the remains of rules and of the label's edge, and graphics. */
function isCharacterShaped({width, height, pixelIndexes}: Glyph): boolean {
  const isVerticalLine = height > TEXT_HEIGHT * 1.7 && width < height / 5;
  const isHorizontalLine =
    width > TEXT_HEIGHT * 1.7 && height < TEXT_HEIGHT / 3;
  const isOutline =
    height > TEXT_HEIGHT * 1.7 && pixelIndexes.length < width * height * 0.15;
  return (
    height <= TEXT_HEIGHT * 3.5 &&
    !isVerticalLine &&
    !isHorizontalLine &&
    !isOutline
  );
}

function areAdjacent(first: Glyph, second: Glyph): boolean {
  const maxGap =
    first.hasEvenGround && second.hasEvenGround ? MAX_WORD_GAP : MAX_LETTER_GAP;
  return (
    getVerticalOverlap(first, second) > 0.5 &&
    getHorizontalGap(first, second) < maxGap
  );
}

/** Groups adjacent glyphs, then joins the upper and lower halves of characters such as 货号. */
function groupGlyphs(glyphs: Glyph[]): Glyph[][] {
  const runs = clusterBoxes(glyphs, areAdjacent).map(members => ({
    ...mergeBoxes(members),
    members,
  }));
  const lineHeight = getQuantile(
    runs.filter(run => run.members.length > 3).map(run => run.height),
    0.75,
  );
  return clusterBoxes(
    runs,
    (first, second) =>
      Math.min(first.height, second.height) > lineHeight / 4 &&
      getHorizontalGap(first, second) < 0 &&
      getVerticalGap(first, second) < lineHeight / 6 &&
      mergeBoxes([first, second]).height < lineHeight * 1.2,
  ).map(group => group.flatMap(run => run.members));
}

/** A row of dots is mostly gaps. */
function isDenseAsText(glyphs: Glyph[]): boolean {
  const inkWidth = glyphs.reduce((sum, {width}) => sum + width, 0);
  return inkWidth > mergeBoxes(glyphs).width * 0.45;
}

/** Returns a score that is high for many glyphs on one baseline, and low for the motifs of a print. */
function scoreAlignment(glyphs: Glyph[]): number {
  const bottoms = glyphs.map(({top, height}) => top + height);
  const baseline = getQuantile(bottoms, 0.6);
  const alignedCount = bottoms.filter(
    bottom => Math.abs(bottom - baseline) <= BASELINE_TOLERANCE,
  ).length;
  return (alignedCount - 1) * (alignedCount / glyphs.length) ** 2;
}

/** Returns the segments of a straightened image, best aligned first. */
export async function findTextSegments(
  image: GreyImage,
): Promise<TextSegment[]> {
  const ink = await flattenLight(image);
  eraseTableRules(ink);
  return (
    groupGlyphs(findGlyphs(ink).filter(isCharacterShaped))
      .filter(isDenseAsText)
      // Decided for a whole segment, because dropping one glyph could drop a digit.
      .filter(
        glyphs =>
          glyphs.filter(glyph => glyph.hasEvenGround).length >
          glyphs.length / 3,
      )
      .sort((first, second) => scoreAlignment(second) - scoreAlignment(first))
      .map(glyphs => ({
        ...mergeBoxes(glyphs),
        darkness: ink.darkness,
        peakDarkness: Math.max(...glyphs.map(glyph => glyph.peakDarkness)),
      }))
      .filter(
        ({width, height}) =>
          height >= TEXT_HEIGHT * 0.45 &&
          height <= TEXT_HEIGHT * 4 &&
          width >= height * 0.7,
      )

      .slice(0, MAX_SEGMENT_COUNT)
  );
}

/** Rotates `segments`, which share one image, by 180 degrees. */
export function rotateSegments(segments: TextSegment[]): TextSegment[] {
  const image = segments[0]?.darkness;
  if (!image) {
    return [];
  }
  const darkness = {...image, pixels: image.pixels.toReversed()};
  return segments.map(segment => ({
    ...segment,
    darkness,
    left: image.width - segment.left - segment.width,
    top: image.height - segment.top - segment.height,
  }));
}
