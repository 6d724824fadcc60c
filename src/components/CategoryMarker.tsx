import type {FoodCategory} from '../entities/Donation';
import {useAppTheme} from '../styles/theme';
import {CategoryArt} from './CategoryArt';
import {Circle} from './Circle';

interface CategoryMarkerProps {
    category: FoodCategory;
    isSelected?: boolean;
}

export function CategoryMarker({category, isSelected}: CategoryMarkerProps) {
    const {colors} = useAppTheme();
    const size = isSelected ? 52 : 40;

    return (
        <Circle
            size={size}
            color={isSelected ? colors.accent : colors.mapPin}
            style={{borderColor: colors.brand, borderWidth: isSelected ? 3 : 2}}>
            <CategoryArt category={category} size={size * 0.65} />
        </Circle>
    );
}
