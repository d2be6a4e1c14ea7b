import {useCallback} from 'react';
import {type UseFormReturn, useController} from 'react-hook-form';
import {type FieldErrorSummary, useFieldErrorText} from './useFieldErrorText';

/** The translated error of each field of one line. */
export type LineErrors<Line> = Partial<Record<keyof Line, string>>;

export interface LineList<Line> {
  lines: Line[];
  /** The translated error of the list as a whole. */
  listError: string | undefined;
  getLineErrors(index: number): LineErrors<Line>;
  addLine(line: Line): void;
  updateLine(key: string, update: Partial<Line>): void;
  /** Changes several lines in one form update, because each update copies all lines. */
  updateLines(updatesByKey: Map<string, Partial<Line>>): void;
  removeLine(key: string): void;
}

type LineForm = UseFormReturn<{lines: {key: string}[]}>;
type ListError = FieldErrorSummary & {root?: FieldErrorSummary} & Record<
    number,
    Record<string, FieldErrorSummary> | undefined
  >;

/** Edits the `lines` field of a document form. The editing functions are stable, so that a line can be memoised. */
export function useLineList<Line extends {key: string}>(form: {
  control: unknown;
  getValues(name: 'lines'): Line[];
}): LineList<Line> {
  const {control, getValues} = form;
  const getErrorText = useFieldErrorText();
  const {
    field: {value, onChange},
    fieldState,
  } = useController({control: control as LineForm['control'], name: 'lines'});
  const error = fieldState.error as ListError | undefined;
  const updateLines = useCallback(
    (updatesByKey: Map<string, Partial<Line>>) =>
      onChange(
        getValues('lines').map(line => ({
          ...line,
          ...updatesByKey.get(line.key),
        })),
      ),
    [getValues, onChange],
  );
  return {
    lines: value as Line[],
    listError: getErrorText(error?.root ?? error),
    getLineErrors: index =>
      Object.fromEntries(
        Object.entries(error?.[index] ?? {}).map(([field, fieldError]) => [
          field,
          getErrorText(fieldError),
        ]),
      ) as LineErrors<Line>,
    addLine: useCallback(
      line => onChange([...getValues('lines'), line]),
      [getValues, onChange],
    ),
    updateLine: useCallback(
      (key, update) => updateLines(new Map([[key, update]])),
      [updateLines],
    ),
    updateLines,
    removeLine: useCallback(
      key => onChange(getValues('lines').filter(line => line.key !== key)),
      [getValues, onChange],
    ),
  };
}
