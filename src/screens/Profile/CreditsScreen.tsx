import {ListRow} from '../../components/ListRow';
import {Logo} from '../../components/Logo';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';

export function CreditsScreen() {
    return (
        <Screen isScrollable>
            <Logo hasWordmark />
            <Text tone="secondary">Gleanway is built with work that others share freely.</Text>
            <RowGroup>
                <ListRow
                    icon="earth"
                    title="GeoNames"
                    subtitle="Towns and postal codes are an extract of data from geonames.org, licensed under CC BY 4.0 (creativecommons.org/licenses/by/4.0)."
                />
                <ListRow
                    icon="format-font"
                    title="Plus Jakarta Sans"
                    subtitle="Typeface by the Plus Jakarta Sans Project Authors, under the SIL Open Font License 1.1."
                />
                <ListRow
                    icon="shape-outline"
                    title="Material Design Icons"
                    subtitle="Icons by Pictogrammers, under the Apache License 2.0."
                />
            </RowGroup>
        </Screen>
    );
}
