import type { Match } from '@campana/rules';
import type { ScenePage } from '../ScenePage';

export type SceneAction = (app: ScenePage) => Promise<void>;

export interface Scene {
    readonly name: string;
    readonly path: string;
    /** Reaches the state from the route. */
    readonly setUp?: SceneAction;
    /** Undoes what would affect the next scene, such as a running clock or unsaved input. */
    readonly tearDown?: SceneAction;
}

/** Scenes that share a database and a page load. None depends on an earlier one. */
export interface SceneGroup {
    readonly name: string;
    readonly buildMatches: () => Match[];
    readonly scenes: readonly Scene[];
}

export const tapLabels =
    (getLabels: (text: ScenePage['text']) => string[]): SceneAction =>
    (app) =>
        app.tapButtons(...getLabels(app.text));

export const tapTestId =
    (testId: string): SceneAction =>
    (app) =>
        app.getByTestId(testId).first().click();

export const openMenu = tapLabels(({ common }) => [common.more]);
