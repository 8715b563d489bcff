import type { ReactNode } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';

interface FieldErrorProps {
    message: string | undefined;
}

export function FieldError({ message }: FieldErrorProps): ReactNode {
    useAnnouncement(message);
    if (message === undefined) return null;
    return (
        <AppText role="alert" variant="small" tone="error">
            {message}
        </AppText>
    );
}
