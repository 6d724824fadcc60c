import {Notice} from '../../components/Notice';
import {formatQuantity, formatTemperature} from '../../domain/formatQuantity';
import {findTemperatureFlag, getRemainingQuantity} from '../../domain/measurements';
import type {Measurement} from '../../entities/Measurement';
import type {StopDonation} from '../../entities/Route';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useOrganization} from '../../hooks/useOrganization';

/** Tells the driver, before they confirm, what a partial load or a warm reading will report. */
export function MeasurementNotices({donation, collected}: {donation: StopDonation; collected: Measurement}) {
    const {unitSystem} = useCurrentUser().preferences;
    const temperatureLimits = useOrganization().item?.temperatureLimits;
    const measuredDonation = {quantity: donation.quantity, collected, received: null};
    const remainingQuantity = getRemainingQuantity(measuredDonation);
    const temperatureFlag =
        temperatureLimits && donation.storage !== 'ambient'
            ? findTemperatureFlag(measuredDonation, temperatureLimits[donation.storage])
            : null;

    return (
        <>
            {remainingQuantity > 0 && (
                <Notice
                    message={`Leaving ${formatQuantity(remainingQuantity, donation.unit, unitSystem)} behind. We’ll tell the donor and your team.`}
                />
            )}
            {temperatureFlag && (
                <Notice
                    tone="warning"
                    icon="thermometer-alert"
                    message={`That’s above the ${formatTemperature(temperatureFlag.limitC, unitSystem)} limit. Your team will be asked to check this food.`}
                />
            )}
        </>
    );
}
