import {useWindowDimensions} from 'react-native';

const MIN_DECORATED_WIDTH = 240;

/** True when text is so large for the screen that a picture beside it would break words. It implies a narrow layout. */
export function useIsLargeText(): boolean {
    const {width, fontScale} = useWindowDimensions();

    return width / fontScale < MIN_DECORATED_WIDTH;
}
