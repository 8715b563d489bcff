import { useState, type ReactNode } from 'react';
import { Button } from '../common';

interface PagedRowsProps<T> {
    rows: readonly T[];
    initialCount: number;
    buttonLabel: string;
    children: (visibleRows: readonly T[]) => ReactNode;
}

const PAGE_SIZE = 25;

/** Renders the first `initialCount` of `rows`, and a button that adds a page. */
export function PagedRows<T>({ rows, initialCount, buttonLabel, children }: PagedRowsProps<T>): ReactNode {
    const [visibleCount, setVisibleCount] = useState(initialCount);
    return (
        <>
            {children(rows.slice(0, visibleCount))}
            {rows.length > visibleCount && (
                <Button
                    kind="tonal"
                    size="small"
                    trailingIcon="chevron-down"
                    label={buttonLabel}
                    onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
                />
            )}
        </>
    );
}
