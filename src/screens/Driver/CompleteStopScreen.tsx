import {Controller, useController} from 'react-hook-form';
import {CheckboxRow} from '../../components/CheckboxRow';
import {ControlledTextField} from '../../components/ControlledTextField';
import {Field} from '../../components/Field';
import {FormScreen} from '../../components/FormScreen';
import {RowGroup} from '../../components/RowGroup';
import {formatCount} from '../../domain/formatQuantity';
import {listStopsSharingProof} from '../../domain/routeStops';
import {LIMITS} from '../../entities/limits';
import {ConnectionBanner} from '../shared/ConnectionBanner';
import {MeasurementFields} from '../shared/MeasurementFields';
import {MeasurementNotices} from './MeasurementNotices';
import {ProofPhotoField} from './ProofPhotoField';
import {StopLoader} from './StopLoader';
import {StopSummary} from './StopSummary';
import {useCompletionForm} from './useCompletionForm';
import type {RouteStop} from './useRouteStop';

export function CompleteStopScreen({routeId, stopId}: {routeId: string; stopId: string}) {
    return (
        <StopLoader
            isMatch={(stop, route) => route.id === routeId && stop.id === stopId}
            renderForm={routeStop => <CompletionForm {...routeStop} />}
        />
    );
}

function CompletionForm({route, stop}: RouteStop) {
    const stops = listStopsSharingProof(stop, route.stops);
    const {form, submission, isCameraDenied, measurement} = useCompletionForm({route, stop}, stops);
    const {field: stopIdsField, fieldState: stopIdsState} = useController({control: form.control, name: 'stopIds'});
    const selectedIds = stopIdsField.value;
    const isPickup = stop.kind === 'pickup';

    function setStopSelected(stopId: string, isSelected: boolean) {
        stopIdsField.onChange(isSelected ? [...selectedIds, stopId] : selectedIds.filter(id => id !== stopId));
    }

    return (
        <FormScreen
            {...submission}
            banner={<ConnectionBanner />}
            submitIcon="check"
            submitLabel={selectedIds.length > 1 ? `Confirm ${selectedIds.length} dropoffs` : `Confirm ${stop.kind}`}>
            <StopSummary
                stop={stop}
                description={stops.length > 1 ? `${formatCount(stops.length, 'donation')}, one proof` : undefined}
            />
            {stops.length > 1 && (
                <Field label="Dropped off" error={stopIdsState.error?.message}>
                    <RowGroup>
                        {stops.map(({id, donation}) => (
                            <CheckboxRow
                                key={id}
                                label={donation.title}
                                value={selectedIds.includes(id)}
                                onChange={isSelected => setStopSelected(id, isSelected)}
                            />
                        ))}
                    </RowGroup>
                </Field>
            )}
            <Controller
                control={form.control}
                name="photoUri"
                rules={{deps: 'note'}}
                render={({field}) => (
                    <ProofPhotoField uri={field.value} isCameraDenied={isCameraDenied} onChange={field.onChange} />
                )}
            />
            <ControlledTextField
                control={form.control}
                name="note"
                label="Note"
                placeholder={isPickup ? 'Who handed it over?' : 'Who took it in?'}
                hint={isCameraDenied ? undefined : 'A photo or a note is enough.'}
                characterLimit={LIMITS.noteLength}
                multiline
            />
            {isPickup && (
                <MeasurementFields control={form.control} food={stop.donation} amountLabel="Amount collected" />
            )}
            {isPickup && measurement && <MeasurementNotices donation={stop.donation} collected={measurement} />}
        </FormScreen>
    );
}
