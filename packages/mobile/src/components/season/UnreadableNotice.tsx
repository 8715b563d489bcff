import type { ReactNode } from 'react';
import { useWords } from '../../state/settings';
import { InlineError } from '../common';

export function UnreadableNotice({ count }: { count: number }): ReactNode {
    const { t } = useWords();
    return <InlineError message={count > 0 ? t('season.unreadable', { count }) : null} />;
}
