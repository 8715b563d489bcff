import { useEffect } from 'react';
import { announceMessage } from '../services/screenReader';

/** Announces `message` when it appears or changes. On a phone `role="alert"` is silent, and iOS has no live regions. */
export function useAnnouncement(message: string | null | undefined): void {
    useEffect(() => {
        if (message) announceMessage(message);
    }, [message]);
}
