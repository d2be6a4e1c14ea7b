import * as v from 'valibot';
import {STOCKTAKE_MODES} from '../../domain/stocktake';

export const SCOPE_KINDS = ['all', 'category', 'products'] as const;

export const stocktakeSchema = v.pipe(
  v.object({
    mode: v.picklist(STOCKTAKE_MODES),
    scopeKind: v.picklist(SCOPE_KINDS),
    category: v.string(),
    products: v.array(v.object({id: v.string(), title: v.string()})),
  }),
  v.forward(
    v.check(
      ({scopeKind, category}) => scopeKind !== 'category' || category !== '',
      'required',
    ),
    ['category'],
  ),
  v.forward(
    v.check(
      ({scopeKind, products}) =>
        scopeKind !== 'products' || products.length > 0,
      'noLines',
    ),
    ['products'],
  ),
  v.transform(({mode, scopeKind, category, products}) => ({
    mode,
    category: scopeKind === 'category' ? category : null,
    productIds: scopeKind === 'products' ? products.map(({id}) => id) : null,
  })),
);
