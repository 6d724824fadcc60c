import {ChipGroup, type ChipOption} from '../../components/ChipGroup';
import {Field} from '../../components/Field';
import type {DonorType} from '../../entities/User';

const LABEL = 'Where does the food come from?';

const OPTIONS: ChipOption<DonorType>[] = [
    {value: 'home', label: 'A home', icon: 'home-outline'},
    {value: 'business', label: 'A business', icon: 'storefront-outline'},
];

export function DonorTypeField({value, onChange}: {value: DonorType; onChange: (value: DonorType) => void}) {
    return (
        <Field label={LABEL}>
            <ChipGroup accessibilityLabel={LABEL} options={OPTIONS} value={value} onChange={onChange} />
        </Field>
    );
}
