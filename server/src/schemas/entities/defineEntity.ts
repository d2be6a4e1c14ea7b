import * as v from 'valibot';

export type Fields = Record<string, unknown>;

interface EntityOptions<Entries extends v.ObjectEntries> {
  /**
   * - `mutable`: merges per field, last writer wins. Creating an existing id merges too.
   * - `document`: created once; only `updatableFields` change afterwards, and only under a lock.
   * - `appendOnly`: created once and never changed.
   */
  kind: 'mutable' | 'document' | 'appendOnly';
  fields: Entries;
  /** Defaults to every field of a mutable entity, and to none otherwise. */
  updatableFields?: (keyof Entries & string)[];
  /** The entity that each id field must name, in the same shop. */
  references?: {[Field in keyof Entries]?: string};
}

export interface EntityDefinition<
  Entries extends v.ObjectEntries = v.ObjectEntries,
> {
  kind: EntityOptions<Entries>['kind'];
  fields: Entries;
  creationSchema: v.StrictObjectSchema<Entries, undefined>;
  /** The value of each field that a creation omits. Undefined for a required field. */
  defaults: Fields;
  updatableFields: Set<string>;
  references: [field: string, entity: string][];
}

export function defineEntity<Entries extends v.ObjectEntries>(
  options: EntityOptions<Entries>,
): EntityDefinition<Entries> {
  const {
    kind,
    fields,
    updatableFields = kind === 'mutable' ? Object.keys(fields) : [],
    references = {},
  } = options;
  return {
    kind,
    fields,
    creationSchema: v.strictObject(fields),
    defaults: Object.fromEntries(
      Object.entries(fields).map(([field, schema]) => [
        field,
        v.getDefault(schema),
      ]),
    ),
    updatableFields: new Set(updatableFields),
    references: Object.entries(references),
  };
}
