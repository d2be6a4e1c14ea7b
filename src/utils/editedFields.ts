/**
 * Returns the fields of `output` that the user edited. Saving the untouched ones too would undo what another phone
 * changed while the form was open.
 */
export function pickEditedFields<Output extends object>(
  output: Output,
  values: object,
  initialValues: object,
): Partial<Output> {
  const isEdited = (field: string): boolean =>
    JSON.stringify(Reflect.get(values, field)) !==
    JSON.stringify(Reflect.get(initialValues, field));
  return Object.fromEntries(
    Object.entries(output).filter(([field]) => isEdited(field)),
  ) as Partial<Output>;
}
