import {removeDuplicates} from '../utils/collections';

/** Lists a product's colours, then any others that it has in stock. A product without colours has the colour ''. */
export function listColours({
  product,
  batches,
}: {
  product: {colours: string[]};
  batches: {colour: string}[];
}): string[] {
  const colours = removeDuplicates([
    ...product.colours,
    ...batches.map(batch => batch.colour),
  ]);
  return colours.length > 0 ? colours : [''];
}

export function parseColourList(text: string): string[] {
  return removeDuplicates(
    text.split(/[,，、;；\n]/).map(colour => colour.trim()),
  ).filter(Boolean);
}
