import {useWindowDimensions} from 'react-native';

const MIN_SIDE_BY_SIDE_WIDTH = 350;

/** True on a small phone or at a large font scale, where side-by-side content has to stack. */
export function useIsNarrowLayout(): boolean {
    const {width, fontScale} = useWindowDimensions();

    return width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
}
