import {Image} from 'expo-image';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {CategoryArt} from '../../components/CategoryArt';
import type {Donation} from '../../entities/Donation';
import {categoryColors} from '../../styles/colors';
import {useAppTheme} from '../../styles/theme';
import {radius} from '../../styles/tokens';
import {usePhotoUri} from '../Photo/usePhotoUri';

const MAX_HEIGHT = 220;
const WINDOW_HEIGHT_SHARE = 0.27;

/** The food's first photo, or its illustration. The content sheet overlaps its bottom edge. */
export function DetailHero({donation, topInset}: {donation: Donation; topInset: number}) {
    const height = Math.min(MAX_HEIGHT, useWindowDimensions().height * WINDOW_HEIGHT_SHARE);
    const {colors, dark: isDark} = useAppTheme();
    // The status bar's text is light in dark mode, so it needs a dark background.
    const backgroundColor = isDark ? colors.surfaceVariant : categoryColors[donation.category];
    const {uri} = usePhotoUri(donation.photoUrls[0] ?? null);

    return (
        <View aria-hidden style={[styles.hero, {height: height + topInset, paddingTop: topInset, backgroundColor}]}>
            {uri ? (
                <Image source={{uri}} alt="" cachePolicy="memory" contentFit="cover" style={StyleSheet.absoluteFill} />
            ) : (
                <CategoryArt category={donation.category} size={height * 0.72} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    hero: {alignItems: 'center', justifyContent: 'center', paddingBottom: radius.card},
});
