export const RFM_SEGMENTS = [
  'champion',
  'loyal',
  'growing',
  'recent',
  'regular',
  'cooling',
  'mustKeep',
  'atRisk',
  'dormant',
  'lost',
] as const;
export type RfmSegment = (typeof RFM_SEGMENTS)[number];

export const RFM_DAY_COUNT = 365;
export const MAX_RFM_SCORE = 5;

export interface RfmScores {
  recencyScore: number;
  frequencyScore: number;
  monetaryScore: number;
}

/** A row per recency score, and a column per rounded mean of the frequency and monetary scores, both from 1 to 5. */
const SEGMENT_GRID: RfmSegment[][] = [
  ['lost', 'lost', 'atRisk', 'atRisk', 'mustKeep'],
  ['dormant', 'dormant', 'atRisk', 'atRisk', 'mustKeep'],
  ['cooling', 'cooling', 'regular', 'loyal', 'loyal'],
  ['recent', 'growing', 'growing', 'loyal', 'champion'],
  ['recent', 'growing', 'growing', 'champion', 'champion'],
];

/** Scores `values` from 1 to 5 by their mid-rank, in input order. A higher value scores higher, and ties score alike. */
export function calculateQuintileScores(values: number[]): number[] {
  const sortedValues = [...values].sort((first, second) => first - second);
  const scoreByValue = new Map<number, number>();
  let lowerCount = 0;
  sortedValues.forEach((value, index) => {
    if (value !== sortedValues[index + 1]) {
      const midRank = (lowerCount + index + 1) / 2;
      scoreByValue.set(
        value,
        1 + Math.floor((MAX_RFM_SCORE * midRank) / values.length),
      );
      lowerCount = index + 1;
    }
  });
  return values.map(value => scoreByValue.get(value) ?? 1);
}

export function getRfmSegment({
  recencyScore,
  frequencyScore,
  monetaryScore,
}: RfmScores): RfmSegment {
  const valueScore = Math.round((frequencyScore + monetaryScore) / 2);
  return SEGMENT_GRID[recencyScore - 1][valueScore - 1];
}
