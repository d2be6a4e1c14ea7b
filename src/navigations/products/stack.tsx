import type {ProductsRoutes} from '../../../models/navigation/products';
import {ProductFormScreen} from '../../screens/products/productForm.screen';
import {ProductsScreen} from '../../screens/products/products.screen';
import type {StackDefinition} from '../stackDefinition';

export const productsStack: StackDefinition<ProductsRoutes> = {
  Products: {component: ProductsScreen},
  ProductForm: {component: ProductFormScreen, permission: 'manageProducts'},
};
