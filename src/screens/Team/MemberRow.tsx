import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {useIsNarrowLayout} from '../../components/useIsNarrowLayout';
import {useToast} from '../../components/useToast';
import {ROLE_LABELS} from '../../domain/labels';
import type {Member} from '../../entities/Organization';
import {useAdapters} from '../../hooks/useAdapters';
import {spacing} from '../../styles/tokens';
import {formatPhoneText} from '../shared/phoneText';

interface MemberRowProps {
    member: Member;
    isCurrentUser: boolean;
    /** Absent when the user may not manage the member. */
    onManage?: (member: Member) => void;
}

export const MemberRow = memo(function MemberRow({member, isCurrentUser, onManage}: MemberRowProps) {
    const {links} = useAdapters();
    const isNarrow = useIsNarrowLayout();
    const showToast = useToast();
    const {displayName, role, phone} = member;
    const phoneText = formatPhoneText(phone);

    function callMember() {
        links.openDialer(phone).catch(() => showToast(`This device can’t call ${phoneText}.`, {tone: 'error'}));
    }

    const buttons = (
        <>
            <IconButton icon="phone" accessibilityLabel={`Call ${displayName}`} onPress={callMember} />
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
