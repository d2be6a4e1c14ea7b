import {useRef, useState} from 'react';
import {useFeedback} from '../context/feedbackContext';
import {useRuntime} from '../context/runtimeContext';
import {useErrorText} from './useErrorText';

export interface Action<Arguments extends unknown[] = []> {
  run(...parameters: Arguments): Promise<void>;
  isRunning: boolean;
}

/** Wraps what a button does: a press during a run is ignored, and a failure shows as a toast. */
export function useAction<Arguments extends unknown[]>(
  operation: (...parameters: Arguments) => Promise<unknown>,
): Action<Arguments> {
  const runtime = useRuntime();
  const {showToast} = useFeedback();
  const getErrorText = useErrorText();
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the state has rendered.
  const isRunningRef = useRef(false);

  return {
    isRunning,
    async run(...parameters) {
      if (isRunningRef.current) {
        return;
      }
      isRunningRef.current = true;
      setIsRunning(true);
      try {
        await operation(...parameters);
      } catch (error) {
        runtime.reportIfUnexpected(error);
        showToast(getErrorText(error), 'danger');
      } finally {
        isRunningRef.current = false;
        setIsRunning(false);
      }
    },
  };
}
