import { create } from 'zustand';

export interface Toast {
  message: string;
  action?: { label: string; run: () => void };
  /** A failure stays until it is dismissed. */
  failure?: boolean;
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export const showToast = (toast: Toast): void => useToast.setState({ toast });

export const hideToast = (): void => useToast.setState({ toast: null });
