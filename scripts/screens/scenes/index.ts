import type { Match } from '@campana/rules';
import { buildLiveMatches, buildLongNameMatches, buildSampleMatches, buildUnreadableMatch } from '../sceneMatches';
import type { ScenePage } from '../ScenePage';
import { PRO_SCENES, REFEREE_SCENES } from './liveScenes';
import { LONG_NAME_SCENES, MATCH_SCENES } from './matchScenes';
import type { Scene, SceneGroup } from './scene';
import { SETUP_SCENES } from './setupScenes';
import { EMPTY_SCENES, TAB_SCENES, UNREADABLE_SCENES } from './tabScenes';

/** The screens, sheets, dialogs and states that `npm run screens` captures and the accessibility test audits. */
export const SCENE_GROUPS: readonly SceneGroup[] = [
    { name: 'sample', buildMatches: buildSampleMatches, scenes: [...TAB_SCENES, ...SETUP_SCENES, ...MATCH_SCENES] },
    {
        name: 'live',
        buildMatches: (): Match[] => [...buildLiveMatches('referee'), ...buildLiveMatches('pro')],
        scenes: [...REFEREE_SCENES, ...PRO_SCENES],
    },
    {
        name: 'edge case',
        buildMatches: (): Match[] => [...buildLongNameMatches(), buildUnreadableMatch()],
        scenes: [...LONG_NAME_SCENES, ...UNREADABLE_SCENES],
    },
    { name: 'empty', buildMatches: (): Match[] => [], scenes: EMPTY_SCENES },
];

/** Loads the app once, and calls `inspect` while each of the group's scenes is showing. */
export async function visitScenes(app: ScenePage, group: SceneGroup, inspect: (scene: Scene) => Promise<void>): Promise<void> {
    await app.load(group.buildMatches());
    for (const scene of group.scenes) {
        try {
            await app.navigate(scene.path);
            if (scene.setUp) {
                await scene.setUp(app);
                await app.waitForRender();
            }
            await inspect(scene);
            await scene.tearDown?.(app);
        } catch (cause) {
            throw new Error(`Scene "${scene.name}" failed`, { cause });
        }
    }
}
