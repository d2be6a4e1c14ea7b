import * as v from 'valibot';
import {rollListSchema} from '../../components';
import type {Product} from '../../database/schema/catalogue';
import {UNITS, type Unit} from '../../domain/enums';
import {parseColourList} from '../../domain/productColours';
import type {ProductFields} from '../../services/products/product.service';
import type {OpeningStock} from '../../services/stock/openingStock.service';
import {QUANTITY_SCALE, type Scales} from '../../utils/scales';
import {
  createDecimalSchema,
  createOptionalDecimalSchema,
  formatFieldValue,
  requiredTextSchema,
  textSchema,
} from '../../utils/validation';

const MEASUREMENT_SCALE = 2;
const MEASUREMENT_FACTOR = 10 ** MEASUREMENT_SCALE;

const measurementSchema = v.pipe(
  createOptionalDecimalSchema(MEASUREMENT_SCALE, 'positive'),
  v.transform(value => value && value / MEASUREMENT_FACTOR),
  v.check(value => value === null || value <= 100_000, 'numberTooLarge'),
);

const openingStockSchema = v.object({
  key: v.string(),
  colour: v.string(),
  batchNumber: textSchema,
  quantity: createDecimalSchema(QUANTITY_SCALE, 'nonNegative', 0),
  rolls: rollListSchema,
});
export type OpeningStockValues = v.InferInput<typeof openingStockSchema>;

type TextFieldName =
  | 'name'
  | 'code'
  | 'category'
  | 'composition'
  | 'widthCm'
  | 'gsm'
  | 'yarnCount'
  | 'density'
  | 'barcode'
  | 'colours'
  | 'listPrice'
  | 'cost'
  | 'reorderPoint';

/** `lines` holds the opening stock of a new product. */
export type ProductValues = Record<TextFieldName, string> & {
  unit: Unit;
  photoKey: string | null;
  lines: OpeningStockValues[];
};
export type ProductOutput = ProductFields & {lines: OpeningStock[]};

/** The colours that take an opening stock. A product without colours has the colour ''. */
function listOpeningColours(colours: string[]): string[] {
  return colours.length > 0 ? colours : [''];
}

export function createProductSchema(
  scales: Scales,
): v.GenericSchema<ProductValues, ProductOutput> {
  return v.object({
    name: requiredTextSchema,
    code: requiredTextSchema,
    category: textSchema,
    unit: v.picklist(UNITS),
    photoKey: v.nullable(v.string()),
    composition: textSchema,
    widthCm: measurementSchema,
    gsm: measurementSchema,
    yarnCount: textSchema,
    density: textSchema,
    barcode: textSchema,
    colours: v.pipe(
      v.string(),
      v.transform(parseColourList),
      v.check(
        colours =>
          colours.length <= 500 &&
          colours.every(colour => colour.length <= 200),
        'tooLong',
      ),
    ),
    listPrice: createOptionalDecimalSchema(scales.unitPrice, 'nonNegative'),
    cost: createOptionalDecimalSchema(scales.unitPrice, 'nonNegative'),
    reorderPoint: createOptionalDecimalSchema(QUANTITY_SCALE, 'nonNegative'),
    lines: v.pipe(
      v.array(openingStockSchema),
      v.filterItems(line => line.quantity > 0),
    ),
  });
}

/** Returns one opening stock line per colour. A line keeps what was typed while its colour is renamed or moved. */
export function alignOpeningStock(
  lines: OpeningStockValues[],
  colourText: string,
): OpeningStockValues[] {
  const colours = listOpeningColours(parseColourList(colourText));
  const unmatchedLines = lines.filter(line => !colours.includes(line.colour));
  return colours.map(colour => ({
    batchNumber: '',
    quantity: '',
    rolls: [],
    ...(lines.find(line => line.colour === colour) ?? unmatchedLines.shift()),
    key: colour,
    colour,
  }));
}

function formatMeasurement(value: number | null | undefined): string {
  return formatFieldValue(
    value && value * MEASUREMENT_FACTOR,
    MEASUREMENT_SCALE,
  );
}

export function createProductValues(
  product: Partial<Product> & {unit: Unit},
  scales: Scales,
): ProductValues {
  const {
    name = '',
    code = '',
    category = '',
    composition = '',
    yarnCount = '',
    density = '',
    barcode = '',
    colours = [],
    unit,
  } = product;
  return {
    name,
    code,
    category,
    unit,
    composition,
    yarnCount,
    density,
    barcode,
    photoKey: product.photoKey ?? null,
    widthCm: formatMeasurement(product.widthCm),
    gsm: formatMeasurement(product.gsm),
    colours: colours.join(', '),
    listPrice: formatFieldValue(
      product.listPrice,
      scales.unitPrice,
      scales.money,
    ),
    cost: formatFieldValue(product.cost, scales.unitPrice, scales.money),
    reorderPoint: formatFieldValue(product.reorderPoint, QUANTITY_SCALE),
    lines: alignOpeningStock([], ''),
  };
}
