import type { Chukker } from '@campana/rules';
import { useIsWithin } from '../../state/ticking';

const GUARD_MS = 700;

/** True just after a bell, when a tap was meant for the button that was there before it. */
export const useBellGuard = ({ phase, stoppedAt, graceStartedAt }: Chukker): boolean =>
    useIsWithin(phase === 'ended' ? stoppedAt : graceStartedAt, GUARD_MS);
