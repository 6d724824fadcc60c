import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Logo} from '../../components/Logo';
import {Screen} from '../../components/Screen';
import {Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useIsOffline} from '../../hooks/useIsOffline';
import {useServices} from '../../hooks/useServices';
import {useSession} from '../../hooks/useSession';

/** Stays while the session loads. Without a connection and a cached profile, the user's role cannot be known. */
export function LaunchScreen() {
    const {account, reconnect} = useServices();
    const {userId} = useSession();
    const isBlocked = useIsOffline() && userId !== null;

    const footer = isBlocked && (
        <>
            <Button label="Retry" icon="refresh" onPress={() => void reconnect()} />
            <Button label="Sign out" variant="text" onPress={() => void account.signOut()} />
        </>
    );

    return (
        <Screen isScrollable footer={footer}>
            <Stack style={styles.content}>
                <Logo size={96} />
                {isBlocked && (
                    <>
                        <Text role="heading" variant="headline" isCentered>
                            We can’t reach Gleanway
                        </Text>
                        <Text tone="secondary" isCentered>
                            You’re signed in, but your account isn’t saved on this phone yet. It will open as soon as
                            you’re back online.
                        </Text>
                    </>
                )}
            </Stack>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
