import type {DocumentsRoutes} from '../../../models/navigation/documents';
import type {StackDefinition} from '../stackDefinition';

export const documentsStack: StackDefinition<DocumentsRoutes> = {};
