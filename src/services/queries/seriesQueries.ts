import {where} from 'firebase/firestore';
import type {DonationSeries} from '../../entities/DonationSeries';
import {defineListQuery} from '../LiveQuery';

export function buildDonorSeriesQuery(donorId: string) {
    return defineListQuery<DonationSeries>('donationSeries', `donor:${donorId}`, where('donorId', '==', donorId));
}
