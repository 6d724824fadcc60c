import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {SwitchRow} from '../../components/SwitchRow';
import {Text} from '../../components/Text';
import {NOTIFICATION_SETTINGS_BY_ROLE} from '../../domain/notificationSettings';
import type {NotificationType} from '../../entities/Notification';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useServices} from '../../hooks/useServices';
import {ConnectionBanner} from '../shared/ConnectionBanner';
import {useOnlineWrite} from '../shared/useOnlineWrite';
import {PermissionNotice} from './PermissionNotice';

export function SettingsScreen() {
    const {account} = useServices();
    const {id, role, preferences} = useCurrentUser();
    const runWrite = useOnlineWrite();

    function setTypeEnabled(type: NotificationType, isEnabled: boolean) {
        const otherTypes = preferences.mutedNotificationTypes.filter(mutedType => mutedType !== type);
        runWrite(() =>
            account.updatePreference(id, 'mutedNotificationTypes', isEnabled ? otherTypes : [...otherTypes, type]),
        );
    }

    return (
        <Screen isScrollable banner={<ConnectionBanner />}>
            <PermissionNotice />
            <Text tone="secondary">
                Choose what your phone notifies you about. Updates you turn off still appear under Alerts.
            </Text>
            <RowGroup>
                {NOTIFICATION_SETTINGS_BY_ROLE[role].map(({type, title, description}) => (
                    <SwitchRow
                        key={type}
                        title={title}
                        subtitle={description}
                        value={!preferences.mutedNotificationTypes.includes(type)}
                        onChange={isEnabled => setTypeEnabled(type, isEnabled)}
                    />
                ))}
            </RowGroup>
        </Screen>
    );
}
