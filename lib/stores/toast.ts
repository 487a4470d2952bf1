import { create } from 'zustand';

/** An object, so that the same words shown twice count as two toasts. */
export const useToast = create<{ toast: { message: string } | null }>(() => ({ toast: null }));

export const showToast = (message: string) => useToast.setState({ toast: { message } });
export const hideToast = () => useToast.setState({ toast: null });
