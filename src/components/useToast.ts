import {createContext, useContext} from 'react';

import type {ToastState, ToastStore} from './createToastStore';

export const ToastStoreContext = createContext<ToastStore | null>(null);

export function useToastStore(): ToastStore {
    const toastStore = useContext(ToastStoreContext);
    if (!toastStore) {
        throw new Error('ToastStoreContext is missing: render this component inside UiProvider');
    }
    return toastStore;
}

/** Returns `showToast`, whose identity is stable. */
export function useToast(): ToastState['showToast'] {
    return useToastStore().getState().showToast;
}
