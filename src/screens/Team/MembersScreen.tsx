import {useState} from 'react';
import {SectionList} from 'react-native';
import {BottomSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {EntryAnimation} from '../../components/EntryAnimation';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {Text} from '../../components/Text';
import {formatInviteCode, formatInviteExpiry} from '../../domain/inviteText';
import {ROLE_LABELS} from '../../domain/labels';
import type {Invite, Member} from '../../entities/Organization';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useOrganization} from '../../hooks/useOrganization';
import {screenStyles} from '../../styles/screenStyles';
import {ConnectionBanner} from '../shared/ConnectionBanner';
import {QueryPlaceholder} from '../shared/QueryPlaceholder';
import {InviteSheet} from './InviteSheet';
import {MemberActions} from './MemberActions';
import {MemberRow} from './MemberRow';
import {OrganizationCard} from './OrganizationCard';
import {useTeam} from './useTeam';

export function MembersScreen() {
    const user = useCurrentUser();
    const {item: organization} = useOrganization();
    const {status, sections, isAdmin, now} = useTeam();
    const [managedMember, setManagedMember] = useState<Member | null>(null);
    const [inviteSheet, setInviteSheet] = useState<{invite: Invite | null} | null>(null);

    function renderRow({item}: {item: Member | Invite}) {
        if ('expiresAt' in item) {
            return (
                <RowGroup>
                    <ListRow
                        icon="ticket-confirmation-outline"
                        title={`${formatInviteCode(item)} · ${ROLE_LABELS[item.role]}`}
                        subtitle={formatInviteExpiry(item, now)}
                        onPress={() => setInviteSheet({invite: item})}
                    />
                </RowGroup>
            );
        }
        return (
            <MemberRow
                member={item}
                isCurrentUser={item.id === user.id}
                onManage={isAdmin ? setManagedMember : undefined}
            />
        );
    }

    const inviteButton = isAdmin && organization && (
        <Button label="Invite someone" icon="account-plus-outline" onPress={() => setInviteSheet({invite: null})} />
    );

    return (
        <Screen banner={<ConnectionBanner />} footer={inviteButton}>
            <SectionList
                sections={sections ?? []}
                keyExtractor={item => item.id}
                renderItem={info => <EntryAnimation>{renderRow(info)}</EntryAnimation>}
                renderSectionHeader={({section}) => (
                    <SectionHeader title={section.title} trailing={String(section.data.length)} />
                )}
                renderSectionFooter={({section}) =>
                    section.data.length === 0 ? <Text tone="secondary">{section.emptyMessage}</Text> : null
                }
                stickySectionHeadersEnabled={false}
                contentContainerStyle={screenStyles.content}
                ListHeaderComponent={organization ? <OrganizationCard organization={organization} /> : null}
                ListEmptyComponent={<QueryPlaceholder status={status} skeletonVariant="row" />}
            />
            {managedMember && (
                <BottomSheet title={managedMember.displayName} isVisible onClose={() => setManagedMember(null)}>
                    <MemberActions member={managedMember} onDone={() => setManagedMember(null)} />
                </BottomSheet>
            )}
            {inviteSheet && organization && (
                <InviteSheet
                    invite={inviteSheet.invite}
                    organizationName={organization.name}
                    onCreated={invite => setInviteSheet({invite})}
                    onClose={() => setInviteSheet(null)}
                />
            )}
        </Screen>
    );
}
