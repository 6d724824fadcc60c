import type {OperationHandlers} from '../core/defineOperation';
import {uploadPhoto} from './uploadPhoto';

export const photoHandlers = {uploadPhoto} satisfies Partial<OperationHandlers>;
