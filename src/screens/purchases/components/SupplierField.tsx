import type {ReactElement} from 'react';
import {PartyInput, useField} from '../../../components';
import type {PurchaseForm} from '../purchase.validation';

export function SupplierField({
  form: {control},
}: {
  form: PurchaseForm;
}): ReactElement {
  const [field] = useField({control, name: 'supplierId'});
  return <PartyInput partyType="supplier" {...field} />;
}
