import {RFM_SEGMENTS, calculateQuintileScores, getRfmSegment} from './rfm';

describe('calculateQuintileScores', () => {
  it('scores ties by their mid-rank', () => {
    expect(calculateQuintileScores([1, 1, 1, 1, 1, 1, 2, 3, 5, 9])).toEqual([
      2, 2, 2, 2, 2, 2, 4, 4, 5, 5,
    ]);
  });

  it('keeps the input order', () => {
    expect(calculateQuintileScores([30, -5, 200, 0, 100])).toEqual([
      3, 1, 5, 2, 4,
    ]);
  });

  it.each([[[]], [[7]], [[4, 4, 4, 4]]])(
    'scores each of the equal values %j as 3',
    values => {
      expect(calculateQuintileScores(values)).toEqual(values.map(() => 3));
    },
  );
});

describe('getRfmSegment', () => {
  const SCORES = [1, 2, 3, 4, 5];

  it('maps the 125 combinations onto exactly the named segments', () => {
    const segments = SCORES.flatMap(recencyScore =>
      SCORES.flatMap(frequencyScore =>
        SCORES.map(monetaryScore =>
          getRfmSegment({recencyScore, frequencyScore, monetaryScore}),
        ),
      ),
    );
    expect(new Set(segments)).toEqual(new Set(RFM_SEGMENTS));
  });

  it.each([
    [5, 5, 5, 'champion'],
    [3, 4, 5, 'loyal'],
    [5, 1, 1, 'recent'],
    [3, 3, 3, 'regular'],
    [2, 4, 3, 'atRisk'],
    [1, 5, 5, 'mustKeep'],
    [1, 1, 1, 'lost'],
  ])(
    'maps %d, %d, %d to %s',
    (recencyScore, frequencyScore, monetaryScore, expected) => {
      expect(getRfmSegment({recencyScore, frequencyScore, monetaryScore})).toBe(
        expected,
      );
    },
  );
});
