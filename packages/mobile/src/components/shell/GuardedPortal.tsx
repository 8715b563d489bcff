import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Portal } from 'react-native-paper';

/** Paper renders a portal's children outside their screen's error boundary, so this rethrows their errors inside it. */
export function GuardedPortal({ children }: PropsWithChildren): ReactNode {
    const [failure, setFailure] = useState<{ error: unknown } | null>(null);
    if (failure) throw failure.error;
    return (
        <Portal>
            <ErrorBoundary fallback={null} onError={(error) => setFailure({ error })}>
                {children}
            </ErrorBoundary>
        </Portal>
    );
}
