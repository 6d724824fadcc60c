import {useState} from 'react';
import type {IsoDate} from '../../entities/fields';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useLiveDocument} from '../../hooks/useLiveDocument';
import {buildMemberQuery} from '../../services/queries/teamQueries';
import {useOperationWithToast} from '../shared/useOperationWithToast';

/** The driver's days off, sorted. A change shows at once, and is undone if the server refuses it. */
export function useDaysOff() {
    const {id, orgId} = useCurrentUser();
    const {status, item: member} = useLiveDocument(orgId === null ? null : buildMemberQuery(orgId, id));
    const {run} = useOperationWithToast('setDayOff');
    const [changesByDate, setChangesByDate] = useState<Record<IsoDate, boolean>>({});
    const [savingDates, setSavingDates] = useState<IsoDate[]>([]);

    async function setDayOff(date: IsoDate, isDayOff: boolean) {
        // Two requests for one date could reach the server out of order.
        if (savingDates.includes(date)) {
            return;
        }
        setSavingDates(dates => [...dates, date]);
        setChangesByDate(changes => ({...changes, [date]: isDayOff}));
        const isSaved = await run({date, isDayOff});
        setSavingDates(dates => dates.filter(savingDate => savingDate !== date));
        if (!isSaved) {
            setChangesByDate(({[date]: _refusedChange, ...changes}) => changes);
        }
    }

    const daysOff = member
        ? [...new Set([...member.daysOff, ...Object.keys(changesByDate)])].filter(date => changesByDate[date] ?? true)
        : undefined;

    return {status, daysOff: daysOff?.sort(), setDayOff};
}
