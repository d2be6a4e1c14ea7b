import type {Customer, Product} from '../catalogue/catalogue.js';
import type {NameMatch} from '../catalogue/nameIndex.js';
import type {KeywordKind} from './keywords.js';
import type {SpokenUnit} from './units.js';

export type AmountRole =
  'quantity' | 'rollCount' | 'rollQuantity' | 'price' | 'paid';

export interface Amount {
  kind: 'amount';
  value: number;
  /** Null while no neighbouring word says what the number is. */
  role: AmountRole | null;
  /** The unit of a quantity, or the unit that a price is for. */
  unit: SpokenUnit | null;
  isDoubtful: boolean;
  /** Whether the amount applies to every line or roll: "all at 22", "25 kg each". */
  isShared?: boolean;
  /** Whether the number was written in Chinese characters. */
  isChinese?: boolean;
  /** Whether the number is "and a half" or 半, which add to the number before them. */
  isFraction?: boolean;
  /** The digits of a number that was said digit by digit or written with a leading zero. */
  digits?: string;
  /** 8.5 for "eight fifty", whose `value` is 850. */
  decimalValue?: number;

  /** 20 for 二十一, because 二十一米 also means "20 per metre". */
  perUnitValue?: number;
  /** The readings as a quantity and a price with no punctuation between them. */
  splits?: [quantity: number, price: number][];
  /** The products whose code is this number. */
  codeMatches?: Product[];
}

export interface CustomerTerm {
  kind: 'customer';
  match: NameMatch<Customer>;
  isDoubtful: boolean;
  /** Whether the name was said with "Mr", 老板 or the like, which shows where it starts or ends. */
  hasTitle: boolean;
  /** The colour or product that has the same name. */
  homonym?: ColourTerm | ProductTerm;
}

export interface ProductTerm {
  kind: 'product';
  match: NameMatch<Product>;
  isDoubtful: boolean;
}

export interface ColourTerm {
  kind: 'colour';
  colour: string;
  isDoubtful: boolean;
}

/** One meaningful element of a sentence. Each parser stage maps a list of terms to a shorter one. */
export type Term =
  | Amount
  | CustomerTerm
  | ProductTerm
  | ColourTerm
  | {kind: 'unit'; unit: SpokenUnit; isChinese: boolean}
  | {kind: KeywordKind | 'unknown'};

/** A term at the start of a list of words. */
export interface TermReading {
  term: Term;
  wordCount: number;
}

export function createAmount(value: number): Amount {
  return {kind: 'amount', value, role: null, unit: null, isDoubtful: false};
}

export function createProductTerm(
  products: Product[],
  isDoubtful = false,
): ProductTerm {
  return {
    kind: 'product',
    match: {values: products, alternatives: [], rank: 0, isPartial: false},
    isDoubtful,
  };
}

export function hasKind(
  term: Term | undefined,
  ...kinds: Term['kind'][]
): boolean {
  return term !== undefined && kinds.includes(term.kind);
}

export function isAmount(term: Term | undefined): term is Amount {
  return term?.kind === 'amount';
}

export function hasRole(
  term: Term | undefined,
  ...roles: Amount['role'][]
): boolean {
  return isAmount(term) && roles.includes(term.role);
}

export function markDoubtful(term: Term): Term {
  return 'isDoubtful' in term ? {...term, isDoubtful: true} : term;
}
