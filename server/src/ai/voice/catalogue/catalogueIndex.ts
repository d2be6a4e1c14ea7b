import {getMinorDigits} from '../../../currency.js';
import {isChinese, splitName} from '../tokens.js';
import type {Catalogue, Customer, Product} from './catalogue.js';
import {
  COMMON_COLOURS,
  buildColourKey,
  splitNumberedColour,
} from './colours.js';
import {NameIndex} from './nameIndex.js';
import {buildCodeKey} from './nameKeys.js';
import {
  listPartialCustomerNames,
  listPartialProductNames,
} from './partialNames.js';

export interface CatalogueIndex {
  /** 100 for CNY, 1 for JPY. */
  minorUnitsPerMajor: number;
  customers: NameIndex<Customer>;
  products: NameIndex<Product>;
  colours: NameIndex<string>;
  productsByCode: Map<string, Product[]>;
  /** The words of product names and colours, which misspellings are corrected to. */
  vocabulary: string[];
}

/** Omits colour numbers, which are read as numbers. */
export function listShopColours({products, batchColours}: Catalogue): string[] {
  const productColours = products.flatMap(product => product.colours);
  return [...new Set([...productColours, ...batchColours])]
    .flatMap(colour => [colour, ...splitNumberedColour(colour)])
    .filter(colour => /\D/.test(buildColourKey(colour)));
}

function indexNames<Value extends {name: string}>(
  values: Value[],
  listPartialNames: (name: string) => string[][],
): NameIndex<Value> {
  const nameIndex = new NameIndex<Value>();
  for (const value of values) {
    nameIndex.addName(splitName(value.name), value);
    for (const words of listPartialNames(value.name)) {
      nameIndex.addPartialName(words, value);
    }
  }
  return nameIndex;
}

function indexColours(colours: string[]): NameIndex<string> {
  const nameIndex = new NameIndex<string>();
  for (const colour of colours) {
    const words = splitName(colour.replace(/(?<=.)色$/, ''));
    nameIndex.addName(words, colour);
    if (isChinese(colour)) {
      nameIndex.addName([...words, '色'], colour);
    }
  }
  return nameIndex;
}

function indexCodes(products: Product[]): Map<string, Product[]> {
  const productsByCode = new Map<string, Product[]>();
  for (const product of products) {
    const key = buildCodeKey(splitName(product.code));
    productsByCode.set(key, [...(productsByCode.get(key) ?? []), product]);
  }
  return productsByCode;
}

export function indexCatalogue(catalogue: Catalogue): CatalogueIndex {
  const {currency, customers, products} = catalogue;
  const colours = [...listShopColours(catalogue), ...COMMON_COLOURS];
  const words = [...products.map(product => product.name), ...colours].flatMap(
    splitName,
  );
  return {
    minorUnitsPerMajor: 10 ** getMinorDigits(currency),
    customers: indexNames(customers, listPartialCustomerNames),
    products: indexNames(products, listPartialProductNames),
    colours: indexColours(colours),
    productsByCode: indexCodes(products),
    vocabulary: [...new Set(words)].filter(word => /^[a-z]{4}/.test(word)),
  };
}
