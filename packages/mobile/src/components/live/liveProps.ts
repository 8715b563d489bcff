import type { ClockedMatch } from '../clock/ActiveMatch';
import type { BoardMetrics } from './boardMetrics';
import type { LiveControls } from './useLiveControls';

export interface LiveProps extends ClockedMatch {
    controls: LiveControls;
    metrics: BoardMetrics;
}
