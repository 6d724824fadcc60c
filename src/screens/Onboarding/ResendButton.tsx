import {useEffect, useState} from 'react';
import {Button} from '../../components/Button';
import {useToast} from '../../components/useToast';
import {useOperation} from '../../hooks/useOperation';

// A new code invalidates the previous one, which may still be in delivery, and few sends are allowed per hour.
const RESEND_DELAY_SECONDS = 30;

interface ResendButtonProps {
    phone: string;
    onSent: () => void;
}

export function ResendButton({phone, onSent}: ResendButtonProps) {
    const sendCode = useOperation('sendSignInCode');
    const showToast = useToast();
    const [sentAt, setSentAt] = useState(Date.now);
    const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);
    const isWaiting = remainingSeconds > 0;

    // The countdown reads the clock, because timers pause while the user is in the messaging app.
    useEffect(() => {
        const timer = setInterval(() => {
            setRemainingSeconds(Math.max(0, RESEND_DELAY_SECONDS - Math.round((Date.now() - sentAt) / 1000)));
        }, 1000);
        return () => clearInterval(timer);
    }, [sentAt]);

    async function resendCode() {
        const outcome = await sendCode.run({phone});
        if (outcome.status === 'succeeded') {
            setSentAt(Date.now());
            setRemainingSeconds(RESEND_DELAY_SECONDS);
            showToast('New code sent');
            onSent();
        } else if (outcome.status === 'failed') {
            showToast(outcome.error.details.userMessage, {tone: 'error'});
        }
    }

    return (
        <Button
            label={isWaiting ? `Resend in ${remainingSeconds} s` : 'Resend code'}
            variant="tonal"
            isCompact
            isDisabled={isWaiting}
            isLoading={sendCode.isPending}
            onPress={() => void resendCode()}
        />
    );
}
