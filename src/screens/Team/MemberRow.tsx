import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {useIsNarrowLayout} from '../../components/useIsNarrowLayout';
import {ROLE_LABELS} from '../../domain/labels';
import type {Member} from '../../entities/Organization';
import {spacing} from '../../styles/tokens';
import {formatPhoneText} from '../shared/phoneText';
import {useExternalLinks} from '../shared/useExternalLinks';

interface MemberRowProps {
    member: Member;
    isCurrentUser: boolean;
    /** Absent when the user may not manage the member. */
    onManage?: (member: Member) => void;
}

export const MemberRow = memo(function MemberRow({member, isCurrentUser, onManage}: MemberRowProps) {
    const {callPhone} = useExternalLinks();
    const isNarrow = useIsNarrowLayout();
    const {displayName, role, phone} = member;
    const phoneText = formatPhoneText(phone);

    const buttons = (
        <>
            <IconButton icon="phone" accessibilityLabel={`Call ${displayName}`} onPress={() => callPhone(phone)} />
            {onManage && (
                <IconButton
                    icon="dots-vertical"
                    variant="secondaryText"
                    accessibilityLabel={`Manage ${displayName}`}
                    onPress={() => onManage(member)}
                    style={styles.manageButton}
                />
            )}
        </>
    );

    return (
        <RowGroup>
            <ListRow
                leading={!isNarrow && <Avatar name={displayName} />}
                title={isCurrentUser ? `${displayName} (you)` : displayName}
                subtitle={role === 'npo_admin' ? `${ROLE_LABELS[role]} · ${phoneText}` : phoneText}
                trailing={!isCurrentUser && buttons}
            />
        </RowGroup>
    );
});

const styles = StyleSheet.create({
    manageButton: {marginHorizontal: -spacing.sm},
});
