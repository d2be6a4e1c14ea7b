import {
  createSupplier,
  getSupplier,
  updateSupplier,
} from '../../services/parties/supplier.service';
import {listSupplierOrders} from '../../services/parties/supplierHistory.service';
import {listSuppliers} from '../../services/parties/supplierList.service';
import {
  defineCommand,
  definePagedQuery,
  defineQuery,
  localApi,
} from '../localApi';

export const suppliersApi = localApi.injectEndpoints({
  endpoints: build => ({
    listSuppliers: definePagedQuery(build, listSuppliers),
    listSupplierOrders: definePagedQuery(build, listSupplierOrders),
    getSupplier: defineQuery(build, getSupplier),
    createSupplier: defineCommand(build, createSupplier),
    updateSupplier: defineCommand(build, updateSupplier),
  }),
});
