import { useEffect, useRef, type ReactNode } from 'react';
import type { Text } from 'react-native';
import { moveScreenReaderFocus } from '../../services/screenReader';
import { AppText, type AppTextProps } from './AppText';

interface OverlayTitleProps extends Pick<AppTextProps, 'style'> {
    title: string;
}

/** The heading of a sheet or dialog. It takes the screen reader's focus when it appears or changes. */
export function OverlayTitle({ title, style }: OverlayTitleProps): ReactNode {
    const headingRef = useRef<Text>(null);
    useEffect(() => moveScreenReaderFocus(headingRef), [title]);
    return (
        <AppText ref={headingRef} role="heading" aria-level={2} variant="title" style={style}>
            {title}
        </AppText>
    );
}
