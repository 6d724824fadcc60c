import {AccessibilityInfo} from 'react-native';
import {createStore} from 'zustand/vanilla';

const DURATION_MS = 4000;
/** An error or an action needs time to be read and acted on. */
const EXTENDED_DURATION_MS = 8000;

export interface ToastOptions {
    tone?: 'success' | 'info' | 'error';
    action?: {label: string; onPress: () => void};
}

export interface Toast extends ToastOptions {
    message: string;
}

export interface ToastState {
    toast: Toast | null;
    showToast: (message: string, options?: ToastOptions) => void;
    hideToast: () => void;
}

/** One store serves every screen, so a toast outlives the modal that raised it and is announced only once. */
export function createToastStore() {
    let hideTimer: ReturnType<typeof setTimeout> | undefined;

    return createStore<ToastState>((set, get) => ({
        toast: null,
        showToast: (message, options = {}) => {
            clearTimeout(hideTimer);
            const isExtended = options.tone === 'error' || options.action !== undefined;
            hideTimer = setTimeout(get().hideToast, isExtended ? EXTENDED_DURATION_MS : DURATION_MS);
            set({toast: {message, ...options}});
            AccessibilityInfo.announceForAccessibility(message);
        },
        hideToast: () => {
            clearTimeout(hideTimer);
            set({toast: null});
        },
    }));
}

export type ToastStore = ReturnType<typeof createToastStore>;
