import type {EpochMs} from './fields';
import type {Measurement} from './Measurement';
import type {StopKind} from './Route';

interface BaseReport {
    id: string;
    orgId: string;
    donationId: string;
    donationTitle: string;
    createdAt: EpochMs;
    resolvedAt: EpochMs | null;
}

/** A driver's queued entry that the server could no longer apply. */
export interface ConflictReport extends BaseReport {
    type: 'offline_conflict';
    driverId: string | null;
    driverName: string | null;
    stopKind: StopKind;
    stopStatus: 'done' | 'failed';
    doneAt: EpochMs;
    note: string;
    photoUrl: string | null;
    measurement: Measurement | null;
}

export interface TemperatureReport extends BaseReport {
    type: 'temperature';
    temperatureC: number;
    limitC: number;
}

/** `reports/{id}`: listed under Needs attention until the staff resolve it, whatever the donation's status. */
export type Report = ConflictReport | TemperatureReport;
