import {
  createProduct,
  getProductDetails,
  listProductCategories,
  listProducts,
  updateProduct,
} from '../../services/products/product.service';
import {
  defineCommand,
  definePagedQuery,
  defineQuery,
  localApi,
} from '../localApi';

export const productsApi = localApi.injectEndpoints({
  endpoints: build => ({
    listProducts: definePagedQuery(build, listProducts),
    listProductCategories: defineQuery(build, listProductCategories),
    getProductDetails: defineQuery(build, getProductDetails),
    createProduct: defineCommand(build, createProduct),
    updateProduct: defineCommand(build, updateProduct),
  }),
});
