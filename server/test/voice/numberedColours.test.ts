import {expect, it} from 'vitest';
import {
  buildCatalogue,
  formatDraft,
  parseSentence,
  parseTable,
} from './support.js';

const CATALOGUE = buildCatalogue(
  ['Lin'],
  [['8012', 'Twill', 'm', 22]],
  ['32# Navy', '09# Black', 'Sky (15)', '７号湖绿', '40# Grey', '41# Grey'],
);

it.each(
  parseTable(`
    Lin, 30 metres navy twill at 22 => 32# Navy
    Lin, 30 metres twill, colour 32, at 22 => 32# Navy
    Lin, 30 metres 32# navy twill at 22 => 32# Navy
    Lin, twill, 藏青, 30米, 22块 => 32# Navy
    Lin, 30 metres twill, colour nine, at 22 => 09# Black
    Lin, 30 metres sky twill at 22 => Sky (15)
    Lin, twill, 湖绿色, 30米, 22块 => ７号湖绿
    Lin, twill, 七号色, 30米, 22块 => ７号湖绿
  `),
)('reads "%s" as the colour %s', (sentence, expectedColour) => {
  expect(formatDraft(parseSentence(sentence, CATALOGUE))).toBe(
    `Lin: 30 m ${expectedColour} Twill @ 22`,
  );
});

it('chooses neither of two colours with the same name', () => {
  const draft = parseSentence('Lin, 30 metres grey twill at 22', CATALOGUE);
  expect(draft.lines).toMatchObject([
    {colour: 'Grey', doubtfulFields: ['colour']},
  ]);
});
