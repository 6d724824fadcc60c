import type {ReactNode} from 'react';
import {Button} from '../../../components/Button';
import {Row} from '../../../components/Row';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {SearchField} from '../../../components/SearchField';
import {Stack} from '../../../components/Stack';
import {useIsLargeText} from '../../../components/useIsLargeText';
import type {EpochMs} from '../../../entities/fields';
import {useOrganization} from '../../../hooks/useOrganization';
import {useNavigation} from '../../../navigation/useNavigation';
import {screenStyles} from '../../../styles/screenStyles';
import {AttentionSection} from '../attention/AttentionSection';
import {PickupTabs} from './PickupTabs';
import type {Pickups} from './usePickups';

interface PickupsHeaderProps {
    pickups: Pickups;
    now: EpochMs;
    selectionButton: ReactNode;
}

export function PickupsHeader({pickups, now, selectionButton}: PickupsHeaderProps) {
    const organization = useOrganization().item;
    const {open} = useNavigation();
    const isLargeText = useIsLargeText();
    const header = <ScreenHeader eyebrow={organization?.name} title="Pickups" />;
    const routesButton = (
        <Button
            label="Routes"
            icon="map-marker-path"
            variant="tonal"
            isCompact
            onPress={() => open('Nonprofit/Routes')}
        />
    );

    return (
        <Stack>
            {isLargeText ? (
                <>
                    {header}
                    {routesButton}
                </>
            ) : (
                <Row>
                    <Stack style={screenStyles.fill}>{header}</Stack>
                    {routesButton}
                </Row>
            )}
            {/* The keyboard leaves little room, so the results of a search take this section's space. */}
            {pickups.searchText === '' && <AttentionSection now={now} />}
            <PickupTabs pickups={pickups} />
            <Row gap="xs">
                <Stack style={screenStyles.fill}>
                    <SearchField
                        label="Search pickups"
                        placeholder="Search"
                        value={pickups.searchText}
                        onChangeText={pickups.setSearchText}
                    />
                </Stack>
                {selectionButton}
            </Row>
        </Stack>
    );
}
