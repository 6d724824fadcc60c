import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Button} from '../../components/Button';
import {Logo} from '../../components/Logo';
import {Screen} from '../../components/Screen';
import {Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useIsLargeText} from '../../components/useIsLargeText';
import {useNavigation} from '../../navigation/useNavigation';
import {spacing} from '../../styles/tokens';
import {FoodMosaic} from './FoodMosaic';

const COMPACT_HEIGHT = 700;

export function WelcomeScreen() {
    const {open} = useNavigation();
    const isCompact = useWindowDimensions().height < COMPACT_HEIGHT;
    const regularHeadingVariant = isCompact ? 'title' : 'display';
    const headingVariant = useIsLargeText() ? 'section' : regularHeadingVariant;

    const footer = (
        <>
            <Button
                label="Create account"
                variant="accent"
                onPress={() => open('Onboarding/SignIn', {isNewAccount: true})}
            />
            <Button label="Sign in" variant="onBrand" onPress={() => open('Onboarding/SignIn')} />
        </>
    );

    return (
        <Screen background="brand" isScrollable footer={footer}>
            <View style={styles.logo}>
                <Logo hasWordmark tone="onBrand" size={isCompact ? 40 : 52} />
            </View>
            <FoodMosaic />
            <Stack style={!isCompact && styles.introduction}>
                <Text role="heading" variant={headingVariant} tone="onBrand">
                    {'Good food,\non its way to\n'}
                    <Text variant={headingVariant} tone="accent">
                        people who need it.
                    </Text>
                </Text>
                <Text variant={isCompact ? 'body' : 'input'} tone="onBrandSecondary">
                    Post your surplus. A local nonprofit claims it, and a driver collects it.
                </Text>
            </Stack>
        </Screen>
    );
}

const styles = StyleSheet.create({
    // The logo's artwork has transparent margins.
    logo: {alignSelf: 'flex-start', marginLeft: -spacing.sm},
    introduction: {marginBottom: spacing.lg},
});
