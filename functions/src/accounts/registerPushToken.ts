import {createForbiddenError, runRequestTransaction, type OperationHandler} from '../core/defineOperation';

/** Also open to a removed member, whose profile outlives the role. */
export const registerPushToken: OperationHandler<'registerPushToken'> = (request, {pushToken}) =>
    runRequestTransaction(request, async ({collections, documents, userId, user}) => {
        if (!user) {
            throw createForbiddenError(`User has no profile: userId=${userId}`);
        }
        // An account that signed out while offline could not clear the token from its own profile.
        const previousOwners = await documents.list(collections.users.where('pushToken', '==', pushToken));
        previousOwners.forEach(owner => documents.set(collections.users.doc(owner.id), {...owner, pushToken: null}));
        documents.set(collections.users.doc(userId), {...user, pushToken});
        return null;
    });
