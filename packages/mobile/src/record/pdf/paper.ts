import type { Paper } from '../../services/sharing';

const A4: Paper = { width: 595, height: 842, margin: 36 };
const LETTER: Paper = { width: 612, height: 792, margin: 36 };

/** As the Unicode CLDR lists them. */
const LETTER_REGIONS = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];

export const paperOf = (regionCode: string | null): Paper => (LETTER_REGIONS.includes(regionCode ?? '') ? LETTER : A4);
