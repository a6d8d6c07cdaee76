import { create } from 'zustand';

export interface Question {
  title: string;
  /** States the consequence. */
  body: string;
  confirmLabel: string;
}

interface Prompts {
  question: (Question & { answer(confirmed: boolean): void }) | null;
  toast: string | null;
}

/** The app's one confirm dialog and one snackbar. */
export const usePrompts = create<Prompts>(() => ({ question: null, toast: null }));

export function confirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      usePrompts.setState({ question: null });
      resolve(confirmed);
    };
    usePrompts.setState({ question: { ...question, answer } });
  });
}

export function toast(text: string | null): void {
  usePrompts.setState({ toast: text });
}
