import type {z} from 'zod';
import {accountOperationSchemas, type AccountOperationResults} from './accountOperations';
import {donationOperationSchemas, type DonationOperationResults} from './donationOperations';
import {recordOperationSchemas, type RecordOperationResults} from './recordOperations';
import {routeOperationSchemas, type RouteOperationResults} from './routeOperations';
import {teamOperationSchemas, type TeamOperationResults} from './teamOperations';

/** The name of the one callable function that serves every operation. */
export const CALLABLE_NAME = 'api';

export const operationSchemas = {
    ...accountOperationSchemas,
    ...teamOperationSchemas,
    ...donationOperationSchemas,
    ...routeOperationSchemas,
    ...recordOperationSchemas,
};

type OperationResults = AccountOperationResults &
    TeamOperationResults &
    DonationOperationResults &
    RouteOperationResults &
    RecordOperationResults;

export type OperationName = keyof typeof operationSchemas;
export type OperationInput<Name extends OperationName> = z.output<(typeof operationSchemas)[Name]>;
export type OperationResult<Name extends OperationName> = OperationResults[Name];

export interface OperationPayload<Name extends OperationName = OperationName> {
    operation: Name;
    /** A repeated request id returns the stored result of the first request and changes nothing. */
    requestId: string;
    input: OperationInput<Name>;
}
