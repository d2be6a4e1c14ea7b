import {CREDIT_RATINGS, type UNITS} from '../../../schemas/enums.js';

export type Unit = (typeof UNITS)[number];
export type Lookup<Value> = (text: string) => Value | undefined;

function normalizeTerm(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{Cf}_.:*#/?-]/gu, '');
}

/** Creates a lookup over comma-separated terms. It ignores case, spaces, separators and character width. */
export function createLookup<Value>(
  entries: [value: Value, terms: string][],
): Lookup<Value> {
  const valueByTerm = new Map(
    entries.flatMap(([value, terms]) =>
      terms.split(',').map(term => [normalizeTerm(term), value] as const),
    ),
  );
  return text => valueByTerm.get(normalizeTerm(text));
}

export const findUnit = createLookup<Unit>([
  ['m', 'm, metre, metres, meter, meters, mtr, mtrs, 米, 公尺'],
  ['yd', 'yd, yds, y, yard, yards, 码, 碼'],
  ['kg', 'kg, kgs, kilo, kilos, kilogram, kilograms, 公斤, 千克'],
  ['pcs', 'pcs, pc, piece, pieces, each, ea, 件, 个, 個, 只, 粒, 片'],
]);

export const findCentimetresPerUnit = createLookup([
  [1, 'cm, 厘米, 公分'],
  [0.1, 'mm, 毫米'],
  [100, 'm, 米'],
  [2.54, 'in, inch, inches, ", ”, ″, 英寸, 吋'],
]);

export const findGsmPerUnit = createLookup([
  [1, 'gsm, g, g/m2, gm/m2, g/sqm, 克, 克/平方米, 克/m2'],
  [33.906, 'oz, oz/yd2, 盎司, 安'],
  [4.34, 'momme, 姆米'],
]);

export const findDaysPerUnit = createLookup([[1, 'd, day, days, 天, 日']]);

export const findMultiplier = createLookup([
  [1000, "k, '000, 千"],
  [10_000, '万, 萬'],
]);

/** Units of the trade that have no fixed conversion here. A header that names one must not be read as a plain number. */
export const findUnsupportedUnit = createLookup([
  [
    true,
    'roll, rolls, lb, lbs, ton, t, g/m, g/y, months, weeks, cents, 匹, 卷, 条, 斤, 吨, 磅, 月, 周, 分',
  ],
]);

export const findBoolean = createLookup([
  [true, 'yes, y, true, 1, 是, √, ✓'],
  [false, 'no, n, false, 0, 否, ×'],
]);

export const findDueBasis = createLookup([
  ['orderDate', 'order date, 开单日, 开单日期, 订单日期'],
  ['monthEnd', 'month end, end of month, eom, 月结, 月底, 月末'],
]);

export const findCreditRating = createLookup(
  CREDIT_RATINGS.map(rating => [rating, `${rating}, ${rating}级`]),
);
