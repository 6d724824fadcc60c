import type {OperationHandlers} from '../core/defineOperation';
import {sendSignInCode} from './sendSignInCode';
import {verifySignInCode} from './verifySignInCode';

export const signInHandlers = {sendSignInCode, verifySignInCode} satisfies Partial<OperationHandlers>;
