import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {CategoryTile} from '../../components/CategoryTile';
import {Icon} from '../../components/Icon';
import {Logo} from '../../components/Logo';
import {Notice} from '../../components/Notice';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useIsNarrowLayout} from '../../components/useIsNarrowLayout';
import {useSession} from '../../hooks/useSession';
import {useStopQueue} from '../../hooks/useStopQueue';
import {useNavigation} from '../../navigation/useNavigation';
import {screenStyles} from '../../styles/screenStyles';
import {spacing} from '../../styles/tokens';
import {QueueProblemCard} from '../Driver/QueueProblemCard';
import {useSignOut} from '../Profile/useSignOut';
import {ConnectionBanner} from '../shared/ConnectionBanner';

const ROLE_CHOICES = [
    {
        screenName: 'Onboarding/DonorSetup',
        category: 'bakery',
        title: 'Donate food',
        description: 'Share surplus from a home, restaurant or store.',
    },
    {
        screenName: 'Onboarding/OrganizationSetup',
        category: 'produce',
        title: 'Set up a nonprofit',
        description: 'Claim food for your food bank or shelter.',
    },
    {
        screenName: 'Onboarding/JoinSetup',
        category: 'packaged',
        title: 'Join a team',
        description: 'Use an invite code to start as a driver or staff.',
    },
] as const;

export function RoleSetupScreen() {
    const {user: removedMember} = useSession();
    const {open} = useNavigation();
    const {problems} = useStopQueue();
    const signOut = useSignOut();
    const isNarrow = useIsNarrowLayout();

    return (
        <Screen isScrollable banner={<ConnectionBanner />}>
            <Stack gap="lg" style={styles.header}>
                <Logo />
                <ScreenHeader title="How will you help?" subtitle="Choose a role for this account." />
            </Stack>
            {removedMember?.role === null && (
                <Notice
                    title="You’re no longer on a team"
                    message="You were removed from your organization, or it has closed. Join again with a new invite, or choose another role."
                />
            )}
            {problems.map(problem => (
                <QueueProblemCard key={problem.entryId} problem={problem} />
            ))}
            {ROLE_CHOICES.map(({screenName, category, title, description}) => (
                <Card key={screenName} onPress={() => open(screenName)}>
                    <Row>
                        <CategoryTile category={category} size={isNarrow ? 56 : 80} />
                        <Stack gap="xs" style={screenStyles.fill}>
                            <Text variant={isNarrow ? 'cardTitle' : 'section'}>{title}</Text>
                            <Text variant={isNarrow ? 'caption' : 'body'} tone="secondary">
                                {description}
                            </Text>
                        </Stack>
                        <Icon name="chevron-right" size={22} tone="secondary" />
                    </Row>
                </Card>
            ))}
            <Stack style={screenStyles.fill} />
            <Button
                label="Sign out"
                variant="secondaryText"
                isLoading={signOut.isPending}
                onPress={() => void signOut.confirmSignOut()}
            />
            <Button label="Delete account" variant="secondaryText" onPress={() => open('Profile/DeleteAccount')} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    header: {alignItems: 'flex-start', paddingVertical: spacing.sm},
});
