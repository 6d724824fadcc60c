/** Makes the browser's Back button act as Android's. `handleBack` returns false when the app has nowhere to go. */
export function bindBrowserBack(handleBack: () => boolean): void {
    const addHistoryEntry = () => history.pushState({isBackHandled: true}, '');

    // After a reload the entry already exists.
    if (!history.state) {
        addHistoryEntry();
    }
    window.addEventListener('popstate', () => (handleBack() ? addHistoryEntry() : history.back()));
}
