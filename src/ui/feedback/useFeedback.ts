import { createContext, use } from 'react';

export interface SnackbarMessage {
  text: string;
  onUndo?: () => void;
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
}

interface Feedback {
  /** The snackbar stays when the screen that showed it closes. */
  showSnackbar: (text: string, options?: { onUndo?: () => void }) => void;
  requestConfirmation: (confirmation: Confirmation) => void;
}

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  const feedback = use(FeedbackContext);
  if (!feedback) throw new Error('useFeedback was called outside FeedbackProvider');
  return feedback;
}
