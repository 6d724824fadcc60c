import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, useWatch} from 'react-hook-form';
import {z} from 'zod';
import {describeProofError} from '../../domain/describeProofError';
import {buildTextSchema} from '../../entities/fields';
import {LIMITS} from '../../entities/limits';
import {OperationError} from '../../entities/OperationError';
import type {Stop} from '../../entities/Route';
import {useStopQueue} from '../../hooks/useStopQueue';
import {compressPhoto} from '../../services/compressPhoto';
import {useCameraPermission} from '../Photo/useCameraPermission';
import {useMeasurementField} from '../shared/useMeasurementField';
import {useQueuedForm} from './useQueuedForm';
import type {RouteStop} from './useRouteStop';

function compressProofPhoto(uri: string) {
    return compressPhoto(uri).catch((error: unknown) => {
        throw new OperationError(`Proof photo compression failed: error=${String(error)}`, {
            code: 'unknown',
            userMessage: 'That photo couldn’t be saved. Retake it, or remove it and write a note.',
        });
    });
}

/** `stops` are those that can share the proof; the driver may deselect some. */
export function useCompletionForm({route, stop}: RouteStop, stops: Stop[]) {
    const {completeStops} = useStopQueue();
    const isCameraDenied = useCameraPermission() === 'denied';
    const {unit, quantity} = stop.donation;
    const measurementField = useMeasurementField(unit, {quantity, weightKg: null, temperatureC: null});
    const isPickup = stop.kind === 'pickup';

    const schema = z
        .object({
            stopIds: z.array(z.string()).min(1, 'Choose what you dropped off.'),
            photoUri: z.string().nullable(),
            note: buildTextSchema(LIMITS.noteLength),
            measurement: measurementField.schema,
        })
        .superRefine(({note, photoUri}, context) => {
            const message = describeProofError({note, hasPhoto: photoUri !== null, isCameraDenied});
            if (message) {
                context.addIssue({code: 'custom', path: ['note'], message});
            }
        });

    const form = useForm({
        resolver: zodResolver(schema),
        defaultValues: {
            stopIds: stops.map(({id}) => id),
            photoUri: null,
            note: '',
            measurement: measurementField.defaultValue,
        },
    });

    const submission = useQueuedForm(
        form,
        async ({stopIds, photoUri, note, measurement}) => {
            const photo = photoUri === null ? null : await compressProofPhoto(photoUri);
            const selectedStops = stops.filter(({id}) => stopIds.includes(id));
            await completeStops(route, selectedStops, {note, photo, measurement: isPickup ? measurement : null});
        },
        isPickup ? 'Picked up' : 'Delivered. Thank you!',
    );

    const measurementText = useWatch({control: form.control, name: 'measurement'});
    const measurement = measurementField.schema.safeParse(measurementText).data;

    return {form, submission, isCameraDenied, measurement};
}
