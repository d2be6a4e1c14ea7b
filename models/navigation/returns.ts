import type {ReturnKind} from '../../src/domain/enums';

export type ReturnsRoutes = {
  Returns: undefined;
  ReturnSources: {kind: ReturnKind};
  /** `sourceId` is a sales order, a goods receipt or a processing order. */
  ReturnForm: {kind: ReturnKind; sourceId: string};
  ReturnDetail: {returnId: string};
};
