import {Image} from 'expo-image';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import type {FoodCategory} from '../entities/Donation';
import {categoryColors} from '../styles/colors';
import {radius} from '../styles/tokens';
import {CategoryArt} from './CategoryArt';

interface CategoryTileProps {
    category: FoodCategory;
    size?: number;
    /** Covers the illustration, which stays as the placeholder while the photo loads. */
    photoUri?: string | null;
    style?: StyleProp<ViewStyle>;
}

export function CategoryTile({category, size = 72, photoUri, style}: CategoryTileProps) {
    return (
        <View
            aria-hidden
            style={[styles.tile, {width: size, height: size, backgroundColor: categoryColors[category]}, style]}>
            <CategoryArt category={category} size={Math.round(size * 0.76)} />
            {photoUri ? (
                <Image
                    source={{uri: photoUri}}
                    cachePolicy="memory"
                    contentFit="cover"
                    style={StyleSheet.absoluteFill}
                />
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    tile: {alignItems: 'center', justifyContent: 'center', borderRadius: radius.tile, overflow: 'hidden'},
});
