import type { Size } from '../../hooks/useMeasure';
import { boardTheme } from '../../styles/theme';

export interface BoardMetrics {
    /** Two columns: on a tablet, or a phone on its side. */
    readonly isWide: boolean;
    /** A tablet on its side, where the words grow with the figures. */
    readonly isBig: boolean;
    /** The width that the clock has. */
    readonly faceWidth: number;
    readonly gap: number;
    /** The largest text scale at which the banner and the open penalty's row fit `faceWidth`. */
    readonly maxTextScale: number;
    readonly goalWidth: number;
    readonly goalHeight: number;
    readonly mainHeight: number;
    /** Null on a short screen, where the scores go inside the goal buttons. */
    readonly scoreSize: number | null;
}

export const BOARD_MARGIN = 12;

/** The width that the longest Spanish row needs at a text scale of 1. */
const MIN_FACE_WIDTH = 280;

const between = (min: number, value: number, max: number): number => Math.round(Math.min(max, Math.max(min, value)));

/** Sizes follow from the window alone, never from the match, so Goal and Pause cannot move. */
export function boardMetrics({ width, height }: Size): BoardMetrics {
    const isWide = width > height || width >= 700;
    const inner = width - 2 * BOARD_MARGIN;
    const gap = height < 640 ? 6 : 10;
    const faceWidth = isWide ? Math.round((inner - BOARD_MARGIN) * 0.54) : inner;
    const goalWidth = ((isWide ? inner - BOARD_MARGIN - faceWidth : inner) - gap) / 2;
    const maxTextScale = Math.max(1, Math.min(boardTheme.maxTextScale, faceWidth / MIN_FACE_WIDTH));
    const shared = { isWide, isBig: width >= 1000 && height >= 700, faceWidth, gap, goalWidth, maxTextScale };
    if (!isWide) {
        const hasTiles = height >= 740;
        return {
            ...shared,
            goalHeight: hasTiles ? between(88, height * 0.12, 116) : between(104, height * 0.19, 136),
            mainHeight: between(64, height * 0.09, 80),
            scoreSize: hasTiles ? between(56, (height - 500) * 0.23, 84) : null,
        };
    }
    if (height < 560) return { ...shared, goalHeight: between(88, height - 186, 380), mainHeight: 64, scoreSize: null };
    return {
        ...shared,
        goalHeight: between(100, height * 0.24, 280),
        mainHeight: between(84, height * 0.13, 120),
        scoreSize: between(80, Math.min(goalWidth * 1.2, height * 0.5 - 190), 280),
    };
}
