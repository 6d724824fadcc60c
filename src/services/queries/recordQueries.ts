import {where} from 'firebase/firestore';
import type {Delivery} from '../../entities/Delivery';
import type {IsoMonth} from '../../entities/fields';
import type {ImpactTotals, YearlyTotals} from '../../entities/ImpactTotals';
import type {User} from '../../entities/User';
import {defineDocumentQuery, defineListQuery} from '../LiveQuery';

export type RecordReader = Pick<User, 'id' | 'role' | 'orgId'>;

/** The filter that the rules require: a donor reads their own records, and staff those of their organization. */
export function buildReaderFilter({id, role, orgId}: RecordReader) {
    return role === 'donor' ? where('donorId', '==', id) : where('orgId', '==', orgId);
}

export function buildImpactTotalsQuery(ownerId: string, firstMonth: IsoMonth) {
    return defineListQuery<ImpactTotals>(
        'impactTotals',
        `${ownerId}:${firstMonth}`,
        where('ownerId', '==', ownerId),
        where('month', '>=', firstMonth),
    );
}

export function buildYearlyTotalsQuery(reader: RecordReader, year: number) {
    return defineListQuery<YearlyTotals>(
        'yearlyTotals',
        `${reader.orgId ?? reader.id}:${year}`,
        buildReaderFilter(reader),
        where('year', '==', year),
    );
}

export function buildDeliveryQuery(donationId: string) {
    return defineDocumentQuery<Delivery>('deliveries', donationId);
}
