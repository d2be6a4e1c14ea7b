import {Mutex} from 'async-mutex';
import {useRef, useState} from 'react';
import {Vibration} from 'react-native';
import type {ToastMessage} from '../../context/feedbackContext';
import {useRuntime} from '../../context/runtimeContext';
import {useErrorText} from '../../hooks/useErrorText';

/** A message keeps the sheet open, and its `success` tone counts one roll. */
export type ScanOutcome = ToastMessage | 'finished';
export type ScanHandler = (code: string) => Promise<ScanOutcome>;

interface ScanQueue {
  enqueueScan(code: string): void;
  lastMessage: ToastMessage | null;
  acceptedCount: number;
}

/** The camera reports a code about once a second while it stays in view. */
const REPEAT_INTERVAL_MS = 2500;
const ACCEPTED_VIBRATION_MS = 60;
const REFUSED_VIBRATION_PATTERN_MS = [0, 200, 100, 200];

/** Passes each scan to `onScan`, one at a time, until one is `finished`. */
export function useScanQueue(
  onScan: ScanHandler,
  onFinish: () => void,
): ScanQueue {
  const runtime = useRuntime();
  const getErrorText = useErrorText();
  const [mutex] = useState(() => new Mutex());
  const [lastSeenTimes] = useState(() => new Map<string, number>());
  const isFinishedRef = useRef(false);
  const [lastMessage, setLastMessage] = useState<ToastMessage | null>(null);
  const [acceptedCount, setAcceptedCount] = useState(0);

  function describeFailure(error: unknown): ToastMessage {
    runtime.reportIfUnexpected(error);
    return {tone: 'danger', text: getErrorText(error)};
  }

  async function processScan(code: string): Promise<void> {
    if (isFinishedRef.current) {
      return;
    }
    const outcome = await onScan(code).catch(describeFailure);
    const isAccepted = outcome === 'finished' || outcome.tone === 'success';
    Vibration.vibrate(
      isAccepted ? ACCEPTED_VIBRATION_MS : REFUSED_VIBRATION_PATTERN_MS,
    );
    if (outcome === 'finished') {
      isFinishedRef.current = true;
      onFinish();
    } else {
      setLastMessage(outcome);
      setAcceptedCount(count => count + Number(isAccepted));
    }
  }

  return {
    lastMessage,
    acceptedCount,
    enqueueScan(code) {
      const elapsedMs = Date.now() - (lastSeenTimes.get(code) ?? 0);
      lastSeenTimes.set(code, Date.now());
      if (elapsedMs > REPEAT_INTERVAL_MS) {
        mutex.runExclusive(() => processScan(code));
      }
    },
  };
}
