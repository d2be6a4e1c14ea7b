import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState} from 'react';
import {AppState} from 'react-native';
import {AppError} from '../../domain/errors';
import {stocktakesApi} from '../../features/stocktakes/stocktakesApi';
import {useCommand} from '../../hooks/useCommand';
import {parseDecimal} from '../../utils/decimal';
import {QUANTITY_SCALE} from '../../utils/scales';

export interface CountTarget {
  batchId: string;
  rollId: string | null;
}

interface TypedCount extends CountTarget {
  text: string;
  /** Why `text` was not saved. */
  error?: unknown;
}

export interface CountEntry {
  /** Undefined when the field shows its stored count. */
  findTypedCount(target: CountTarget): TypedCount | undefined;
  changeText(target: CountTarget, text: string): void;
  /** Saves the count that is being typed. Resolves to false when that fails. */
  savePendingCount(): Promise<boolean>;
  /** Saves, and then shows the stored counts again, which a command or another screen may change. */
  endEditing(): Promise<void>;
  hasErrors: boolean;
}

/** Long enough to make one mutation of a number's digits. */
const SAVE_DELAY_MS = 500;

function isSameTarget(first: CountTarget, second: CountTarget): boolean {
  return first.batchId === second.batchId && first.rollId === second.rollId;
}

/**
 * Holds the typed text outside the list, whose rows are recycled. A count is saved when typing pauses, another field is
 * edited, the screen closes or the app leaves the foreground.
 */
export function useCountEntry(stocktakeId: string): CountEntry {
  const recordCount = useCommand(stocktakesApi.endpoints.recordCount);
  const [typedCounts, setTypedCounts] = useState<TypedCount[]>([]);
  const pendingCount = useRef<TypedCount | null>(null);

  const savePendingCount = useCallback(async () => {
    const typedCount = pendingCount.current;
    pendingCount.current = null;
    if (!typedCount) {
      return true;
    }
    const {batchId, rollId, text} = typedCount;
    const countedQuantity = parseDecimal(text, QUANTITY_SCALE);
    try {
      if (countedQuantity === null && text.trim() !== '') {
        throw new AppError('invalidCount');
      }
      await recordCount({stocktakeId, batchId, rollId, countedQuantity});
      return true;
    } catch (error) {
      setTypedCounts(counts =>
        counts.some(
          count => count !== typedCount && isSameTarget(count, typedCount),
        )
          ? counts
          : [
              ...counts.filter(count => count !== typedCount),
              {...typedCount, error},
            ],
      );
      return false;
    }
  }, [recordCount, stocktakeId]);

  useEffect(() => {
    const timer = setTimeout(savePendingCount, SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [typedCounts, savePendingCount]);

  const endEditing = useCallback(async () => {
    await savePendingCount();
    setTypedCounts(counts => counts.filter(count => count.error));
  }, [savePendingCount]);

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener(
        'change',
        savePendingCount,
      );
      return () => {
        subscription.remove();
        endEditing();
      };
    }, [savePendingCount, endEditing]),
  );

  return {
    findTypedCount: target =>
      typedCounts.find(count => isSameTarget(count, target)),
    changeText(target, text) {
      if (pendingCount.current && !isSameTarget(pendingCount.current, target)) {
        savePendingCount();
      }
      const typedCount = {...target, text};
      pendingCount.current = typedCount;
      setTypedCounts(counts => [
        ...counts.filter(count => count.error && !isSameTarget(count, target)),
        typedCount,
      ]);
    },
    savePendingCount,
    endEditing,
    hasErrors: typedCounts.some(count => count.error),
  };
}
