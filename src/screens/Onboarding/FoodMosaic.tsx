import {useState} from 'react';
import {StyleSheet, View, type LayoutChangeEvent} from 'react-native';
import {CategoryTile} from '../../components/CategoryTile';
import {Row} from '../../components/Row';
import {Stack} from '../../components/Stack';
import type {FoodCategory} from '../../entities/Donation';
import {spacing} from '../../styles/tokens';

const CATEGORY_ROWS: FoodCategory[][] = [
    ['produce', 'bakery', 'dairy'],
    ['packaged', 'prepared', 'frozen'],
];
const MAX_TILE_SIZE = 140;

/** Fills the height that the text leaves, so the welcome screen fits a small phone without scrolling. */
export function FoodMosaic() {
    const [tileSize, setTileSize] = useState(0);

    function fitTiles({nativeEvent: {layout}}: LayoutChangeEvent) {
        // The rotation makes two rows about 2.4 tiles high.
        const fittingSize = Math.min((layout.width - 2 * spacing.md) / 3, layout.height / 2.4, MAX_TILE_SIZE);
        // A covered screen can be laid out with no width.
        setTileSize(Math.max(0, Math.floor(fittingSize)));
    }

    return (
        <View aria-hidden onLayout={fitTiles} style={styles.container}>
            <Stack style={styles.mosaic}>
                {CATEGORY_ROWS.map(categories => (
                    <Row key={categories.join()}>
                        {categories.map(category => (
                            <CategoryTile
                                key={category}
                                category={category}
                                size={tileSize}
                                style={{borderRadius: tileSize * 0.28}}
                            />
                        ))}
                    </Row>
                ))}
            </Stack>
        </View>
    );
}

const styles = StyleSheet.create({
    container: {flex: 1, minHeight: 120, alignItems: 'center', justifyContent: 'center'},
    mosaic: {position: 'absolute', transform: [{rotate: '-5deg'}]},
});
