import type {ButtonAction} from '../../../components/Button';
import {useExternalLinks} from '../../shared/useExternalLinks';
import {useDrivers} from '../useDrivers';

/** Undefined without a driver, and when the driver has left the team. */
export function useCallDriverAction(driverId: string | null): ButtonAction | undefined {
    const driver = useDrivers().drivers?.find(({id}) => id === driverId);
    const {callPhone} = useExternalLinks();
    return driver && {label: 'Call driver', onPress: () => callPhone(driver.phone)};
}
