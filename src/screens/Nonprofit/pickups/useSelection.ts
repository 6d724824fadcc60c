import {useCallback, useState} from 'react';
import type {Donation} from '../../../entities/Donation';
import type {PickupTab} from './usePickups';

/**
 * The donations of `tab` that are selected for one assignment. A selection outlasts a search, loses a donation whose
 * status changes, and applies only on the tab where it began.
 */
export function useSelection(claimedDonations: Donation[] | undefined, tab: PickupTab) {
    const [selection, setSelection] = useState<{tab: PickupTab; ids: string[]} | null>(null);
    const isSupported = tab === 'matched' || tab === 'assigned';
    const selectableIds = (claimedDonations ?? []).filter(({status}) => status === tab).map(({id}) => id);
    const isActive = selection?.tab === tab && selectableIds.length > 0;

    const toggleId = useCallback(
        (id: string) =>
            setSelection(previous => {
                const ids = previous?.tab === tab ? previous.ids : [];
                return {tab, ids: ids.includes(id) ? ids.filter(otherId => otherId !== id) : [...ids, id]};
            }),
        [tab],
    );

    return {
        isSupported,
        isAvailable: isSupported && selectableIds.length > 1,
        isActive,
        selectedIds: isActive ? selection.ids.filter(id => selectableIds.includes(id)) : [],
        toggleId,
        start: () => setSelection({tab, ids: []}),
        stop: () => setSelection(null),
    };
}
