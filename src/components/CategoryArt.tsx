import BakeryArt from '../../assets/svg/bakery.svg';
import DairyArt from '../../assets/svg/dairy.svg';
import FrozenArt from '../../assets/svg/frozen.svg';
import OtherArt from '../../assets/svg/other.svg';
import PackagedArt from '../../assets/svg/packaged.svg';
import PreparedArt from '../../assets/svg/prepared.svg';
import ProduceArt from '../../assets/svg/produce.svg';
import type {FoodCategory} from '../entities/Donation';

const ART_BY_CATEGORY = {
    prepared: PreparedArt,
    produce: ProduceArt,
    bakery: BakeryArt,
    dairy: DairyArt,
    packaged: PackagedArt,
    frozen: FrozenArt,
    other: OtherArt,
};

interface CategoryArtProps {
    category: FoodCategory;
    size: number;
}

export function CategoryArt({category, size}: CategoryArtProps) {
    const Art = ART_BY_CATEGORY[category];

    return <Art width={size} height={size} viewBox="0 0 96 96" aria-hidden />;
}
