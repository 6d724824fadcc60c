import {Component, type ReactNode} from 'react';

import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {Screen} from './Screen';

interface ErrorBoundaryProps {
    children: ReactNode;
    onCloseScreen?: () => void;
}

interface ErrorBoundaryState {
    hasError: boolean;
}

/** React logs the caught error itself. Trying again remounts the screen. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
    override state: ErrorBoundaryState = {hasError: false};

    static getDerivedStateFromError(): ErrorBoundaryState {
        return {hasError: true};
    }

    override render() {
        if (!this.state.hasError) {
            return this.props.children;
        }
        return (
            <Screen isScrollable>
                <EmptyState
                    illustration="produce"
                    title="Something went wrong"
                    message="This screen ran into a problem. Everything you already saved is safe."
                    action={{label: 'Try again', icon: 'refresh', onPress: () => this.setState({hasError: false})}}>
                    {this.props.onCloseScreen && (
                        <Button label="Go back" variant="text" onPress={this.props.onCloseScreen} />
                    )}
                </EmptyState>
            </Screen>
        );
    }
}
