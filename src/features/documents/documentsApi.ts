import {listLabelledBatches} from '../../services/printing/labels.service';
import {getPrintedDocument} from '../../services/printing/printedDocument.service';
import {defineQuery, localApi} from '../localApi';

export const documentsApi = localApi.injectEndpoints({
  endpoints: build => ({
    getPrintedDocument: defineQuery(build, getPrintedDocument),
    listLabelledBatches: defineQuery(build, listLabelledBatches),
  }),
});
