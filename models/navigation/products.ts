export type ProductsRoutes = {
  Products: undefined;
  ProductForm: {productId: string} | undefined;
};
