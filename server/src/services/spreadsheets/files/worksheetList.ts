const SHEET_TAG = /<(?:\w+:)?sheet [^<]*?:id="([^"]*)"[^<]*?\/>/g;

export interface WorksheetList {
  /** The archive entry of each worksheet, in the workbook's order. */
  paths: string[];
  /** The workbook without its chart sheets, on which read-excel-file fails. */
  workbookXml: string;
}

export function listWorksheets(
  originalWorkbookXml: string,
  relationshipsXml: string,
): WorksheetList {
  const relationshipTags =
    relationshipsXml.match(/<Relationship [^<>]*>/g) ?? [];
  const paths: string[] = [];
  const workbookXml = originalWorkbookXml.replace(
    SHEET_TAG,
    (sheetTag: string, id: string) => {
      const relationshipTag =
        relationshipTags.find(tag => tag.includes(` Id="${id}"`)) ?? '';
      if (relationshipTag.includes('/chartsheet"')) {
        return '';
      }
      paths.push(
        `xl/${/Target="(?:\/xl\/)?([^"]*)"/.exec(relationshipTag)?.[1]}`,
      );
      return sheetTag;
    },
  );
  return {paths, workbookXml};
}
