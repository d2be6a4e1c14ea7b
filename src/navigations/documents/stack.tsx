import type {DocumentsRoutes} from '../../../models/navigation/documents';
import {DocumentPreviewScreen} from '../../screens/documents/documentPreview.screen';
import {LabelsScreen} from '../../screens/documents/labels.screen';
import {PrinterScreen} from '../../screens/documents/printer.screen';
import type {StackDefinition} from '../stackDefinition';

export const documentsStack: StackDefinition<DocumentsRoutes> = {
  DocumentPreview: {component: DocumentPreviewScreen},
  Labels: {component: LabelsScreen},
  Printer: {component: PrinterScreen},
};
