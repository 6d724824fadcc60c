import {getDefaultUnitSystem} from '../../domain/units';
import {useServices} from '../../hooks/useServices';
import {useSession} from '../../hooks/useSession';
import {getDeviceLocale} from '../../utils/deviceLocale';
import {buildProfileFormValues} from '../Profile/profileForm';

/** A removed member still has a profile, which supplies the defaults. */
export function useRoleSetupDefaults() {
    const {user} = useSession();
    const {account} = useServices();

    return {
        profileValues: buildProfileFormValues(user, account.getSignInPhone()),
        unitSystem: user?.preferences.unitSystem ?? getDefaultUnitSystem(getDeviceLocale()),
    };
}
