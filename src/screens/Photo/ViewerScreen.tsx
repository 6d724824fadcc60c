import {useRef, useState} from 'react';
import {FlatList, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../../components/IconButton';
import {Row} from '../../components/Row';
import {screenStyles} from '../../styles/screenStyles';
import {MediaScreen} from './MediaScreen';
import type {PhotoSource} from './PhotoSource';
import {ViewerPage} from './ViewerPage';

export type ViewerScreenProps = {photos: PhotoSource[]; initialIndex?: number};

export function ViewerScreen({photos, initialIndex = 0}: ViewerScreenProps) {
    const insets = useSafeAreaInsets();
    const pageWidth = useWindowDimensions().width - insets.left - insets.right;
    const isMotionReduced = useReducedMotion();
    const list = useRef<FlatList<PhotoSource>>(null);
    // A horizontal list does not stretch its items, so each page takes the list's measured height.
    const [pageHeight, setPageHeight] = useState(0);
    const [pageIndex, setPageIndex] = useState(initialIndex);
    const hasSeveralPhotos = photos.length > 1;

    function showPage(index: number) {
        list.current?.scrollToIndex({index, animated: !isMotionReduced});
    }

    const pageButtons = (
        <Row style={styles.pageButtons}>
            <IconButton
                icon="chevron-left"
                variant="onBrand"
                accessibilityLabel="Previous photo"
                isDisabled={pageIndex <= 0}
                onPress={() => showPage(pageIndex - 1)}
            />
            <IconButton
                icon="chevron-right"
                variant="onBrand"
                accessibilityLabel="Next photo"
                isDisabled={pageIndex >= photos.length - 1}
                onPress={() => showPage(pageIndex + 1)}
            />
        </Row>
    );

    return (
        <MediaScreen
            title={hasSeveralPhotos ? `Photo ${pageIndex + 1} of ${photos.length}` : 'Photo'}
            footer={hasSeveralPhotos && pageButtons}>
            <FlatList
                ref={list}
                horizontal
                pagingEnabled
                tabIndex={0}
                showsHorizontalScrollIndicator={false}
                data={photos}
                initialScrollIndex={initialIndex}
                style={screenStyles.fill}
                onLayout={event => setPageHeight(event.nativeEvent.layout.height)}
                getItemLayout={(_, index) => ({index, length: pageWidth, offset: index * pageWidth})}
                onScroll={event => setPageIndex(Math.round(event.nativeEvent.contentOffset.x / pageWidth))}
                renderItem={({item, index}) => (
                    <View style={{width: pageWidth, height: pageHeight}}>
                        <ViewerPage photo={item} label={`Photo ${index + 1}`} />
                    </View>
                )}
            />
        </MediaScreen>
    );
}

const styles = StyleSheet.create({
    pageButtons: {justifyContent: 'space-between'},
});
