import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {IconText} from '../../components/IconText';
import {Row} from '../../components/Row';
import type {Stop} from '../../entities/Route';
import {useNavigation} from '../../navigation/useNavigation';
import {useExternalLinks} from '../shared/useExternalLinks';

interface StopActionsProps {
    routeId: string;
    stop: Stop;
    isWorkable: boolean;
    /** True when Mark done is the screen's primary action. */
    isPrimary: boolean;
}

export function StopActions({routeId, stop, isWorkable, isPrimary}: StopActionsProps) {
    const {open} = useNavigation();
    const {callPhone, openMaps} = useExternalLinks();
    const {phone} = stop;

    return (
        <>
            <Row gap="sm" shouldWrap>
                <Button
                    label="Open in maps"
                    icon="navigation-variant"
                    variant="tonal"
                    isCompact
                    onPress={() => openMaps(stop.address)}
                    style={styles.growing}
                />
                {phone && (
                    <Button
                        label="Call"
                        accessibilityLabel={`Call ${stop.name}`}
                        icon="phone"
                        variant="tonal"
                        isCompact
                        onPress={() => callPhone(phone)}
                        style={styles.growing}
                    />
                )}
            </Row>
            {isWorkable ? (
                <>
                    <Button
                        label="Mark done"
                        icon="camera"
                        variant={isPrimary ? 'primary' : 'tonal'}
                        onPress={() => open('Driver/CompleteStop', {routeId, stopId: stop.id})}
                    />
                    <Row gap="xs" shouldWrap>
                        <Button
                            label="Report an issue"
                            variant="secondaryText"
                            isCompact
                            onPress={() => open('Driver/ReportIssue', {routeId, stopId: stop.id})}
                            style={styles.growing}
                        />
                        {stop.kind === 'pickup' && (
                            <Button
                                label="Hand back"
                                variant="secondaryText"
                                isCompact
                                onPress={() => open('Driver/HandBack', {donationId: stop.donationId})}
                                style={styles.growing}
                            />
                        )}
                    </Row>
                </>
            ) : (
                <IconText icon="lock-outline" text="You can mark this done after its pickup." />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    growing: {flexGrow: 1},
});
