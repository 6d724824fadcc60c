import {createContext, useContext} from 'react';

export interface ConfirmOptions {
    title: string;
    message?: string;
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
}

/** Resolves to true if the user confirms, and to false if the dialog is cancelled, dismissed or replaced. */
export type Confirm = (options: ConfirmOptions) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | null>(null);

export function useConfirm(): Confirm {
    const confirm = useContext(ConfirmContext);
    if (!confirm) {
        throw new Error('ConfirmContext is missing: render this component inside UiProvider');
    }
    return confirm;
}
