import type {purchases as english} from '../en/purchases';
import type {Translation} from '../messages';

export const purchases: Translation<typeof english> = {
  actions: {createSupplier: '新增供应商'},
};
