import {render} from '@testing-library/react-native';

import {createToastStore} from '../../src/components/createToastStore';
import {UiProvider} from '../../src/components/UiProvider';

export function renderWithUi(element, providerProps = {}) {
    const toastStore = createToastStore();

    return render(element, {
        wrapper: ({children}) => (
            <UiProvider toastStore={toastStore} {...providerProps}>
                {children}
            </UiProvider>
        ),
    });
}
