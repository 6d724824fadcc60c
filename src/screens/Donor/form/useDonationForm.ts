import {useRef, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useStore} from 'zustand';
import {useToast} from '../../../components/useToast';
import {createDonationDraft, parseDonationDraft, type DonationDraft} from '../../../domain/drafts/donationDraft';
import type {Address} from '../../../entities/Address';
import type {Donation, DonationInput} from '../../../entities/Donation';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useIsMounted} from '../../../hooks/useIsMounted';
import {useIsOffline} from '../../../hooks/useIsOffline';
import {useOperation} from '../../../hooks/useOperation';
import {useServices} from '../../../hooks/useServices';
import {useNavigation} from '../../../navigation/useNavigation';
import {compressPhoto} from '../../../services/compressPhoto';
import {createPhotoUploadStore} from '../../../stores/createPhotoUploadStore';
import {createRandomId} from '../../../utils/createRandomId';
import {getDeviceLocale} from '../../../utils/deviceLocale';
import {applyFieldErrors} from '../../shared/applyFieldErrors';
import {useDiscardGuard} from '../../shared/useDiscardGuard';
import {createDraftResolver} from './createDraftResolver';

const OFFLINE_MESSAGE = 'You’re offline, so this can’t be sent yet. Everything you entered is still here.';
const PHOTO_FAILURE_MESSAGE = 'Not saved yet, because a photo didn’t upload. Try again, or remove the photo.';

/** The stored donation that the form edits or copies. */
export interface DonationSource {
    donation: Donation;
    address: Address;
    isEdit: boolean;
}

export function useDonationForm(source?: DonationSource) {
    const user = useCurrentUser();
    const {callOperation} = useServices();
    const {close} = useNavigation();
    const showToast = useToast();
    const isOffline = useIsOffline();
    const isMounted = useIsMounted();
    const editedDonation = source?.isEdit ? source.donation : undefined;
    const savedPhotoIds = editedDonation?.photoUrls ?? [];
    const {run} = useOperation(editedDonation ? 'updateDonation' : 'createDonation');

    const {unitSystem} = user.preferences;
    const context = {unitSystem, locale: getDeviceLocale(), source: source?.donation, isEdit: Boolean(editedDonation)};
    const [donationId] = useState(() => editedDonation?.id ?? createRandomId());
    const [defaultValues] = useState(() => createDonationDraft(source?.address ?? user.address, context, Date.now()));
    const [photoStore] = useState(() => createPhotoUploadStore(savedPhotoIds, compressPhoto, callOperation));
    const [submitError, setSubmitError] = useState<string | null>(null);
    // A ref, because a second tap can arrive before the next render, or while the saved form slides away.
    const saveState = useRef({isSaving: false, isSaved: false});
    const form = useForm<DonationDraft, unknown, DonationInput>({
        defaultValues,
        resolver: createDraftResolver(draft => parseDonationDraft(draft, context, Date.now())),
    });

    const hasPhotoChanges = useStore(
        photoStore,
        ({uploads}) => uploads.map(({key}) => key).join() !== savedPhotoIds.join(),
    );
    useDiscardGuard(form.formState.isDirty || hasPhotoChanges);

    async function saveDonation(donation: DonationInput) {
        const outcome = await run({donationId, donation});
        if (outcome.status === 'succeeded') {
            saveState.current.isSaved = true;
            close();
            showToast(editedDonation ? 'Changes saved' : 'Donation posted');
        } else if (outcome.status === 'failed') {
            setSubmitError(applyFieldErrors(form, outcome.error, 'donation'));
        }
    }

    async function uploadAndSave() {
        if (isOffline) {
            return setSubmitError(OFFLINE_MESSAGE);
        }
        const photoUrls = await photoStore.getState().finishUploads();
        if (!isMounted()) {
            // The user discarded the form while the photos were uploading.
            return;
        }
        if (photoUrls === null) {
            return setSubmitError(PHOTO_FAILURE_MESSAGE);
        }
        // The values are read again, because the clock and the fields can change while photos upload.
        await form.handleSubmit(input => saveDonation({...input, photoUrls}))();
    }

    async function submitForm() {
        if (!saveState.current.isSaving && !saveState.current.isSaved) {
            saveState.current.isSaving = true;
            setSubmitError(null);
            await form.handleSubmit(uploadAndSave)();
            saveState.current.isSaving = false;
        }
    }

    const isOfflineMessageStale = submitError === OFFLINE_MESSAGE && !isOffline;
    return {
        form,
        photoStore,
        submitForm,
        isSubmitting: form.formState.isSubmitting,
        submitError: isOfflineMessageStale ? null : submitError,
    };
}
