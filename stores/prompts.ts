import { create } from 'zustand';

export interface Option {
  label: string;
  /** It removes or replaces something. */
  destructive?: boolean;
}

interface Question {
  title: string;
  /** States the consequence. */
  body: string;
}

interface Toast {
  text: string;
  action?: { label: string; onPress(): void };
}

interface Prompts {
  question: (Question & { options: Option[]; answer(index: number): void }) | null;
  toast: Toast | null;
}

/** The app's one dialog and one snackbar. */
export const usePrompts = create<Prompts>(() => ({ question: null, toast: null }));

export const cancelQuestion = (): void => usePrompts.getState().question?.answer(-1);

/** Resolves to the chosen option, or to null on Cancel. */
export function choose<Choice extends Option>(
  question: Question,
  options: Choice[],
): Promise<Choice | null> {
  cancelQuestion();
  return new Promise((resolve) => {
    const answer = (index: number): void => {
      usePrompts.setState({ question: null });
      resolve(options[index] ?? null);
    };
    usePrompts.setState({ question: { ...question, options, answer } });
  });
}

export async function confirm({
  confirmLabel,
  ...question
}: Question & { confirmLabel: string }): Promise<boolean> {
  return (await choose(question, [{ label: confirmLabel, destructive: true }])) !== null;
}

export async function tell(message: Question): Promise<void> {
  await choose(message, []);
}

let silenced = false;

/** Until the returned function is called. */
export function silenceToasts(): () => void {
  toast(null);
  silenced = true;
  return () => void (silenced = false);
}

export function toast(text: string | null, action?: Toast['action']): void {
  usePrompts.setState({
    toast: text === null || silenced ? null : { text, action },
  });
}
