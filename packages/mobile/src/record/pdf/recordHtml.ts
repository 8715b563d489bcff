import type { Words } from '../../i18n/words';
import type { Paper } from '../../services/sharing';
import type { RecordContent } from '../recordContent';
import { renderLineupChanges, renderObservations, renderPlayByPlay } from './account';
import { renderLineups } from './lineupTables';
import { markup } from './markup';
import { renderMomentum } from './momentumChart';
import { renderAward, renderMasthead, renderProgression, renderSignatures } from './scoreSheet';
import { computeSheetScale } from './sheetScale';
import { renderPlayerStats, renderTeamStats } from './statsTables';
import { styleSheet } from './styleSheet';

const SCORE_SHEET_SECTIONS = [renderMasthead, renderProgression, renderMomentum, renderLineups, renderAward, renderSignatures];
/** Sections of unbounded length follow the signatures, so that the first page stands alone as the score sheet. */
const ACCOUNT_SECTIONS = [renderObservations, renderTeamStats, renderPlayerStats, renderLineupChanges, renderPlayByPlay];

/** A static page, with no script and no file or address to load. */
export const recordHtml = (content: RecordContent, paper: Paper, words: Words): string =>
    markup`<!DOCTYPE html>
<html lang="${words.language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${content.fileName}</title>
<style>${styleSheet(paper)}</style>
</head>
<body>
<div style="zoom:${computeSheetScale(content, paper)}">${SCORE_SHEET_SECTIONS.map((render) => render(content, words))}</div>
${ACCOUNT_SECTIONS.map((render) => render(content, words))}
</body>
</html>`.source;
