import {requestImportPreview} from '../../src/api/spreadsheets';
import {importRows} from '../../src/services/imports/import.service';
import {buildCsvFile, exportRecords, importFile} from './support';

const HEADER = 'code,name,unit,price,cost,colour,batch,roll no,stock';
export const FILES = {
  products: buildCsvFile(
    HEADER,
    '008,Twill,m,,9.5,Navy,G1,1,98.5',
    '008,Twill,m,12.8,,Navy,G1,2,101.5',
    '008,Twill,m,,9,White,G2,,50',
    '77,Rib,kg,32,,,,,',
  ),
  customers: buildCsvFile('name,phone,balance', 'Lin,138,8000', 'Wang,,-300'),
  suppliers: buildCsvFile('name,balance', 'Weaver,6000'),
};

export function importProducts(phone, ...lines) {
  return importFile(phone, 'products', buildCsvFile(HEADER, ...lines));
}

export async function listQuantities(phone) {
  return (await exportRecords(phone, 'stock')).map(row => row.Stock);
}

export function listRows(phone, table) {
  return phone.database.read(({db}) => db.select().from(table));
}

export function previewProducts(phone, rowCount) {
  const lines = Array.from(
    {length: rowCount},
    (_, index) => `${index},Twill,m,20,12,Navy,G1,,10`,
  );
  return requestImportPreview(phone.client, buildCsvFile(HEADER, ...lines), {
    kind: 'products',
  });
}

export async function runInterruptedImport(phone, preview) {
  const onProgress = () => {
    throw new Error('interrupted');
  };
  await expect(
    phone.runCommand(importRows, {preview, onProgress}),
  ).rejects.toThrow('interrupted');
}
