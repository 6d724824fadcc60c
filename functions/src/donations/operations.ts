import type {OperationHandlers} from '../core/defineOperation';
import {answerCancellation} from './answerCancellation';
import {cancelDonation} from './cancelDonation';
import {claimDonation} from './claimDonation';
import {confirmReceipt} from './confirmReceipt';
import {createDonation} from './createDonation';
import {requestCancellation} from './requestCancellation';
import {resolveReport} from './resolveReport';
import {unmatchDonation} from './unmatchDonation';
import {updateDonation} from './updateDonation';

export const donationHandlers = {
    answerCancellation,
    cancelDonation,
    claimDonation,
    confirmReceipt,
    createDonation,
    requestCancellation,
    resolveReport,
    unmatchDonation,
    updateDonation,
} satisfies Partial<OperationHandlers>;
