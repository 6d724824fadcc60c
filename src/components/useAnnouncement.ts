import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** VoiceOver has no live regions, so a message that appears away from the focus is announced explicitly. */
export function useAnnouncement(message: string | undefined): void {
    useEffect(() => {
        if (message) {
            AccessibilityInfo.announceForAccessibility(message);
        }
    }, [message]);
}
