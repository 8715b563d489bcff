import type { Words } from '../../i18n/words';
import type { Paper } from '../../services/sharing';
import type { RecordContent } from '../recordContent';
import { observationLines, playByPlay } from './account';
import { markup } from './markup';
import { awardBanner, lineupTables, masthead, progressionTable, signatures } from './scoreSheet';
import { styleSheet } from './styleSheet';

/** What can run to any length follows the signatures, so that the first page stands alone as the score sheet. */
const SECTIONS = [masthead, progressionTable, lineupTables, awardBanner, signatures, observationLines, playByPlay];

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
<body>${SECTIONS.map((draw) => draw(content, words))}</body>
</html>`.source;
