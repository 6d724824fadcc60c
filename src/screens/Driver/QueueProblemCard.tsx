import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconCircle} from '../../components/IconCircle';
import {Row} from '../../components/Row';
import {Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useConfirm} from '../../components/useConfirm';
import {useToast} from '../../components/useToast';
import {formatStopOutcome} from '../../domain/formatStop';
import {ISSUE_REASON_LABELS} from '../../domain/labels';
import type {QueueProblem} from '../../domain/listQueueProblems';
import {getUserMessage} from '../../entities/OperationError';
import {useStopQueue} from '../../hooks/useStopQueue';
import {screenStyles} from '../../styles/screenStyles';
import {useExternalLinks} from '../shared/useExternalLinks';
import {ProofPreview} from './ProofPreview';

const PROBLEM_TEXTS: Record<QueueProblem['type'], {title: string; message: string}> = {
    conflict: {
        title: 'This stop changed before your update arrived',
        message: 'Your team has your update and its proof. If you have the food, call to agree where it goes.',
    },
    refused: {
        title: 'This update wasn’t accepted',
        message: 'Your team doesn’t have it. Mark the stop again if it’s still on your route, or call them.',
    },
    photo_missing: {
        title: 'Sent without its photo',
        message: 'The stop is recorded, but its photo was no longer on this phone.',
    },
    unreadable: {
        title: 'A saved update couldn’t be read',
        message: 'It wasn’t sent. Mark any finished stop that still shows as open again, or call your team.',
    },
};

function formatProblemAction({action, stops}: QueueProblem): string | null {
    const [firstStop] = stops;
    if (!action || !firstStop) {
        return null;
    }
    const status = action.operation === 'failStop' ? 'failed' : 'done';
    return [
        formatStopOutcome({kind: firstStop.kind, status, doneAt: action.doneAt}),
        ...(action.operation === 'failStop' ? [ISSUE_REASON_LABELS[action.reason]] : []),
    ].join(' · ');
}

interface QueueProblemCardProps {
    problem: QueueProblem;
    /** Whom to call when the problem names no organization. */
    defaultOrganization?: QueueProblem['organization'];
}

/** It needs no role, so Role Setup can show it to a removed driver. */
export function QueueProblemCard({problem, defaultOrganization}: QueueProblemCardProps) {
    const confirm = useConfirm();
    const showToast = useToast();
    const {dismissProblem} = useStopQueue();
    const {callPhone} = useExternalLinks();
    const {title, message} = PROBLEM_TEXTS[problem.type];
    const {name, phone} = problem.organization ?? defaultOrganization ?? {};
    const actionText = formatProblemAction(problem);

    async function confirmDismissal() {
        const isOnServer = problem.type === 'conflict' || problem.type === 'photo_missing';
        const isConfirmed =
            isOnServer ||
            (await confirm({
                title: 'Remove this update?',
                message: 'Your team hasn’t received it. Its note and photo will be deleted from this phone.',
                confirmLabel: 'Remove',
                isDestructive: true,
            }));
        if (isConfirmed) {
            await dismissProblem(problem.entryId).catch(error => showToast(getUserMessage(error), {tone: 'error'}));
        }
    }

    return (
        <Card testID="queue-problem">
            <Row>
                <IconCircle icon="sync-alert" tone="error" size={36} />
                <Text role="heading" variant="cardTitle" style={screenStyles.fill}>
                    {title}
                </Text>
            </Row>
            <Stack gap="xs">
                {actionText && (
                    <View>
                        <Text variant="bodyStrong">{problem.stops.map(stop => stop.title).join(', ')}</Text>
                        <Text>{actionText}</Text>
                    </View>
                )}
                <Text tone="secondary">{[problem.userMessage, message].filter(Boolean).join(' ')}</Text>
            </Stack>
            <ProofPreview note={problem.action?.note} entryId={problem.entryId} />
            <Stack gap="xs">
                {phone && (
                    <Button
                        label={`Call ${name}`}
                        icon="phone"
                        variant="tonal"
                        isCompact
                        onPress={() => callPhone(phone)}
                    />
                )}
                <Button label="Dismiss" variant="secondaryText" isCompact onPress={() => void confirmDismissal()} />
            </Stack>
        </Card>
    );
}
