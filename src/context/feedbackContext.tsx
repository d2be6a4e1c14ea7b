import {
  type PropsWithChildren,
  type ReactElement,
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from 'react';
import {useRequiredContext} from './useRequiredContext';

export interface ToastMessage {
  text: string;
  tone: 'success' | 'warning' | 'danger';
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

export type OpenConfirmation = Confirmation & {
  onAnswer(isConfirmed: boolean): void;
};

interface Feedback {
  showToast(text: string, tone?: ToastMessage['tone']): void;
  hideToast(): void;
  /** Resolves to whether the user confirmed. */
  askConfirmation(confirmation: Confirmation): Promise<boolean>;
}

interface FeedbackState {
  toast: ToastMessage | null;
  confirmation: OpenConfirmation | null;
  topHostId: string | undefined;
  /** Returns the function that unregisters the host. */
  registerHost(hostId: string): () => void;
}

const TOAST_DURATION_MS = {success: 2500, warning: 6000, danger: 6000};

const FeedbackContext = createContext<Feedback | null>(null);
const FeedbackStateContext = createContext<FeedbackState | null>(null);

export function FeedbackProvider({children}: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<ToastMessage | null>(null);
  const [confirmation, setConfirmation] = useState<OpenConfirmation | null>(
    null,
  );
  const [hostIds, setHostIds] = useState<string[]>([]);

  useEffect(() => {
    if (toast) {
      const timer = setTimeout(
        () => setToast(null),
        TOAST_DURATION_MS[toast.tone],
      );
      return () => clearTimeout(timer);
    }
  }, [toast]);

  const registerHost = useCallback((hostId: string) => {
    setHostIds(ids => [...ids, hostId]);
    return () => setHostIds(ids => ids.filter(id => id !== hostId));
  }, []);

  const feedback = useMemo<Feedback>(
    () => ({
      showToast: (text, tone = 'success') => setToast({text, tone}),
      hideToast: () => setToast(null),
      askConfirmation: question =>
        new Promise(resolve =>
          setConfirmation({
            ...question,
            onAnswer(isConfirmed) {
              setConfirmation(null);
              resolve(isConfirmed);
            },
          }),
        ),
    }),
    [],
  );

  return (
    <FeedbackContext value={feedback}>
      <FeedbackStateContext
        value={{toast, confirmation, topHostId: hostIds.at(-1), registerHost}}>
        {children}
      </FeedbackStateContext>
    </FeedbackContext>
  );
}

export function useFeedback(): Feedback {
  return useRequiredContext(FeedbackContext, 'FeedbackProvider');
}

export function useFeedbackState(): FeedbackState {
  return useRequiredContext(FeedbackStateContext, 'FeedbackProvider');
}
