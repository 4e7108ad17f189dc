import { create } from 'zustand';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

interface DialogState {
  /** The first is on screen and the rest wait their turn. */
  questions: (Question & { answer: (confirmed: boolean) => void })[];
  /** An object, so that the same words twice in a row show twice. */
  toast: { text: string } | null;
}

export const useDialogs = create<DialogState>(() => ({ questions: [], toast: null }));

/** Asks in the app's own dialog, since `Alert.alert` does nothing in a browser. Dismissing it answers no. */
export function confirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    const asked = {
      ...question,
      answer: (confirmed: boolean): void => {
        useDialogs.setState(({ questions }) => ({ questions: questions.filter((other) => other !== asked) }));
        resolve(confirmed);
      },
    };
    useDialogs.setState(({ questions }) => ({ questions: [...questions, asked] }));
  });
}

export function toast(text: string): void {
  useDialogs.setState({ toast: { text } });
}
