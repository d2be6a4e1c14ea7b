import {useState} from 'react';
import type {ImportOptions} from '../../api/spreadsheets';
import {useCapabilities} from '../../context/runtimeContext';
import {AppError} from '../../domain/errors';
import {
  type ReviewedFile,
  spreadsheetsApi,
} from '../../features/spreadsheets/spreadsheetsApi';
import {type Action, useAction} from '../../hooks/useAction';
import {useCommand} from '../../hooks/useCommand';
import type {LocalFile} from '../../platform/files';
import type {ImportKind} from '../../services/imports/importPlan';

export interface ImportSource {
  file: LocalFile;
  fileName: string;
  options: ImportOptions;
}

export type ReviewStep = {name: 'review'; source: ImportSource} & ReviewedFile;

type ImportStep =
  | {name: 'start'}
  | {name: 'reading'; source: ImportSource}
  | {name: 'failed'; source: ImportSource; error: unknown}
  | ReviewStep
  | {name: 'saving'; writtenRatio: number}
  | {name: 'done'; importedRowCount: number; invalidRowCount: number};

export interface ImportFlow {
  step: ImportStep;
  fileSelection: Action<[ImportKind]>;
  submission: Action<[ReviewStep]>;
  /** Reads the file of `source` again, with `changedOptions` over its options. */
  readFile(
    source: ImportSource,
    changedOptions?: Partial<ImportOptions>,
  ): Promise<void>;
  restartImport(): void;
}

const ERROR_CODE_BY_PICK_STATUS = {
  unsupported: 'importInvalidWorkbook',
  tooLarge: 'importTooLarge',
  unreadable: 'importFileUnavailable',
} as const;

export function useImportFlow(): ImportFlow {
  const {documentPicker} = useCapabilities();
  const reviewImportFile = useCommand(
    spreadsheetsApi.endpoints.reviewImportFile,
  );
  const importRows = useCommand(spreadsheetsApi.endpoints.importRows);
  const [step, setStep] = useState<ImportStep>({name: 'start'});

  const readFile: ImportFlow['readFile'] = async (
    previousSource,
    changedOptions,
  ) => {
    const source = {
      ...previousSource,
      options: {...previousSource.options, ...changedOptions},
    };
    setStep({name: 'reading', source});
    try {
      setStep({name: 'review', source, ...(await reviewImportFile(source))});
    } catch (error) {
      setStep({name: 'failed', source, error});
    }
  };

  const fileSelection = useAction(async (kind: ImportKind) => {
    const result = await documentPicker.pickSpreadsheet();
    if (result.status === 'picked') {
      await readFile({
        file: result.file,
        fileName: result.fileName,
        options: {kind},
      });
    } else if (result.status !== 'cancelled') {
      throw new AppError(ERROR_CODE_BY_PICK_STATUS[result.status]);
    }
  });

  const submission = useAction(async (reviewStep: ReviewStep) => {
    const {preview, review} = reviewStep;
    const showProgress = (writtenRatio: number): void =>
      setStep({name: 'saving', writtenRatio});
    showProgress(0);
    try {
      const importedRowCount = await importRows({
        preview,
        onProgress: showProgress,
      });
      setStep({
        name: 'done',
        importedRowCount,
        invalidRowCount: review.invalidRowCount,
      });
    } catch (error) {
      setStep(reviewStep);
      throw error;
    }
  });

  return {
    step,
    fileSelection,
    submission,
    readFile,
    restartImport: () => setStep({name: 'start'}),
  };
}
