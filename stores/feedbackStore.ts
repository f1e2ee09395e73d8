import { create } from 'zustand';
import { messageOf } from '@/utils/errors';

export interface Notice {
  message: string;
  action?: { label: string; onPress: () => void };
}

/** A snackbar stands on `footPx`, measured from the top of the window, between two margins. */
export interface NoticeSpot {
  footPx: number;
  leftPx: number;
  rightPx: number;
}

export interface Question<Answer extends string = string> {
  title: string;
  message?: string;
  /** The main choice comes last. */
  choices: { answer: Answer; label: string; isDestructive?: boolean }[];
}

interface Feedback {
  notice: Notice | null;
  noticeSpot: NoticeSpot | null;
  /** Shown one at a time, oldest first. */
  questions: (Question & { settle: (answer: string | null) => void })[];
}

export const useFeedbackStore = create<Feedback>(() => ({
  notice: null,
  noticeSpot: null,
  questions: [],
}));

/** Shows a snackbar. */
export function notify(message: string, action?: Notice['action']): void {
  useFeedbackStore.setState({ notice: { message, action } });
}

export function notifyFailure(whatFailed: string, error: unknown): void {
  notify(`${whatFailed} ${messageOf(error)}`);
}

/** Shows a dialog. Resolves to null when it is dismissed. */
export function ask<const Answer extends string>(
  question: Question<Answer>,
): Promise<Answer | null> {
  return new Promise((resolve) => {
    const entry = {
      ...question,
      settle(answer: string | null) {
        useFeedbackStore.setState(({ questions }) => ({
          questions: questions.filter((other) => other !== entry),
        }));
        resolve(answer as Answer | null);
      },
    };
    useFeedbackStore.setState(({ questions }) => ({ questions: [...questions, entry] }));
  });
}

export async function confirm(options: {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}): Promise<boolean> {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = options;
  const answer = await ask({
    title,
    message,
    choices: [
      { answer: 'no', label: cancelLabel },
      { answer: 'yes', label: confirmLabel, isDestructive },
    ],
  });
  return answer === 'yes';
}
