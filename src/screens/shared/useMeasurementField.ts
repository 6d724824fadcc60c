import {buildMeasurementTextSchema, formatMeasurementText} from '../../domain/measurementText';
import type {QuantityUnit} from '../../entities/Donation';
import type {Measurement} from '../../entities/Measurement';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {getDeviceLocale} from '../../utils/deviceLocale';

/** The schema and default value of the `measurement` key of a form that renders `MeasurementFields`. */
export function useMeasurementField(unit: QuantityUnit, initialMeasurement: Measurement) {
    const {unitSystem} = useCurrentUser().preferences;
    const options = {initialMeasurement, unit, unitSystem, locale: getDeviceLocale()};
    return {schema: buildMeasurementTextSchema(options), defaultValue: formatMeasurementText(options)};
}
