import {useState} from 'react';
import type {ActiveUser} from '../entities/User';
import {useSession} from './useSession';

/** For screens below a role's tabs. After sign-out or removal it keeps the last user until the root is replaced. */
export function useCurrentUser(): ActiveUser {
    const session = useSession();
    const activeUser = session.status === 'ready' ? session.user : null;
    const [lastUser, setLastUser] = useState(activeUser);
    if (activeUser && activeUser !== lastUser) {
        setLastUser(activeUser);
    }

    const user = activeUser ?? lastUser;
    if (!user) {
        throw new Error(`useCurrentUser requires a user with a role: status=${session.status}`);
    }
    return user;
}
