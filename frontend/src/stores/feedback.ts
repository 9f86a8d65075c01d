import Toast from 'react-native-toast-message';
import { create } from 'zustand';
import { failureText } from '../i18n/failureText';

export interface Question {
  title: string;
  message?: string;
  /** A verb. */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface ToastAction {
  label: string;
  onPress: () => void;
}

interface Feedback {
  asking: (Question & { answer: (confirmed: boolean) => void }) | null;
  toastShown: boolean;
}

export const useFeedback = create<Feedback>(() => ({ asking: null, toastShown: false }));

/** Asks in a dialog. Resolves to false when it is cancelled or dismissed. */
export function confirm(question: Question): Promise<boolean> {
  useFeedback.getState().asking?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useFeedback.setState({ asking: null });
      resolve(confirmed);
    };
    useFeedback.setState({ asking: { ...question, answer } });
  });
}

function show(type: 'success' | 'info' | 'error', message: string, action?: ToastAction): void {
  Toast.show({
    type,
    text1: message,
    props: { action },
    visibilityTime: action || type === 'error' ? 7_000 : 3_000,
  });
}

export const toast = {
  success: (message: string, action?: ToastAction): void => show('success', message, action),
  info: (message: string, action?: ToastAction): void => show('info', message, action),
  error: (message: string, action?: ToastAction): void => show('error', message, action),
  failure: (failure: unknown): void => show('error', failureText(failure)),
};
