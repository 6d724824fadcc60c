import {type ReactNode, useCallback, useEffect, useState} from 'react';
import {Keyboard, View} from 'react-native';

import {screenStyles} from '../styles/screenStyles';
import {ConfirmDialog} from './ConfirmDialog';
import {type Confirm, ConfirmContext, type ConfirmOptions} from './useConfirm';

interface ConfirmRequest {
    options: ConfirmOptions;
    resolve: (isConfirmed: boolean) => void;
}

export function ConfirmProvider({children}: {children: ReactNode}) {
    const [request, setRequest] = useState<ConfirmRequest | null>(null);

    const confirm = useCallback<Confirm>(options => {
        Keyboard.dismiss();
        return new Promise(resolve => setRequest({options, resolve}));
    }, []);

    // Settles a request that is replaced or unmounted. It has no effect on one that was answered.
    useEffect(() => () => request?.resolve(false), [request]);

    function answerRequest(isConfirmed: boolean) {
        request?.resolve(isConfirmed);
        setRequest(null);
    }

    return (
        <ConfirmContext value={confirm}>
            <View aria-hidden={request !== null} collapsable={false} style={screenStyles.fill}>
                {children}
            </View>
            {request && <ConfirmDialog {...request.options} onAnswer={answerRequest} />}
        </ConfirmContext>
    );
}
