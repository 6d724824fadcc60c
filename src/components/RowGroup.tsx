import {Children, Fragment, isValidElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {Card, CARD_PADDING} from './Card';
import {Divider} from './Divider';

/** A card with a divider between its direct children. */
export function RowGroup({children}: {children: ReactNode}) {
    return (
        <Card contentStyle={styles.content}>
            {Children.toArray(children)
                .filter(isValidElement)
                .map((row, index) => (
                    <Fragment key={row.key}>
                        {index > 0 && <Divider inset={CARD_PADDING} />}
                        {row}
                    </Fragment>
                ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    content: {padding: 0, gap: 0},
});
