import {OperationError} from '../../../src/entities/OperationError';
import {STAFF_ROLES} from '../../../src/entities/User';
import {createForbiddenError, defineOperation} from '../core/defineOperation';

export const resolveReport = defineOperation<'resolveReport'>({
    roles: STAFF_ROLES,
    prefetch: (collections, {reportId}) => [collections.reports.doc(reportId)],
    async run({collections, documents, user, now}, {reportId}) {
        const reference = collections.reports.doc(reportId);
        const report = await documents.get(reference);
        if (!report) {
            throw new OperationError(`Report does not exist: reportId=${reportId}`, {
                code: 'not-found',
                userMessage: 'This report no longer exists.',
            });
        }
        if (report.orgId !== user.orgId) {
            throw createForbiddenError(`Report belongs to another organization: reportId=${reportId}`);
        }
        documents.set(reference, {...report, resolvedAt: report.resolvedAt ?? now});
        return null;
    },
});
