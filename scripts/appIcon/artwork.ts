const NAVY = '#0A1628';
const AMBER = '#F5A623';
const AMBER_DARK = '#D9850B';
const CHALK = '#F0EDE6';
const CHALK_DARK = '#C9C5BB';

// The bell hangs about the origin, and fits within 420 of it however it is swung.
const CROWN = 'M0-362a66 66 0 1 0 .01 0ZM0-326a30 30 0 1 1-.01 0Z';
const BODY = 'M0-252C104-252 162-192 168-96C174 6 184 76 252 146H-252C-184 76-174 6-168-96C-162-192-104-252 0-252Z';
const LIP = 'M-266 166H266a29 29 0 0 1 0 58H-266a29 29 0 0 1 0-58Z';
const SHADED_SIDE = 'M36-380V-252C100-230 120-172 124-96C129 6 138 76 190 146L206 166V230H320V-380Z';
const RINGING = 'M212-196Q246-138 246-62M278-240Q326-160 324-56';
/** The clapper is a polo ball, thrown to one side by the swing. */
const BALL = { x: 92, y: 312, radius: 68 };
const SWING = 'translate(2 -14) rotate(12)';

const bell = (fill: string): string => [CROWN, BODY, LIP].map((path) => `<path d="${path}" fill="${fill}"/>`).join('');

const ball = (fill: string, shift = 0): string =>
    `<circle cx="${BALL.x - shift}" cy="${BALL.y - shift / 2}" r="${BALL.radius}" fill="${fill}"/>`;

const mirrored = (shape: string): string => `${shape}<g transform="scale(-1 1)">${shape}</g>`;

const ringing = (stroke: string): string =>
    mirrored(`<path d="${RINGING}" fill="none" stroke="${stroke}" stroke-width="26" stroke-linecap="round"/>`);

const MALLET = `
    <g transform="translate(0 -62) rotate(-29)">
        <rect x="-7" y="-140" width="14" height="290"/>
        <rect x="-11" y="-146" width="22" height="70" rx="9"/>
        <rect x="-56" y="-16" width="112" height="32" rx="9" transform="translate(0 154) rotate(12)"/>
    </g>`;

/** Crossed mallets, cut through the bell so that they show in one colour too. */
const engraved = (shape: string): string =>
    `<mask id="mallets">${bell('white')}${mirrored(MALLET)}</mask><g mask="url(#mallets)">${shape}</g>`;

export const MARK = `
    <g transform="${SWING}">
        ${engraved(`${bell(AMBER)}<path d="${SHADED_SIDE}" fill="${AMBER_DARK}"/>`)}
        <clipPath id="ball">${ball(CHALK)}</clipPath>
        <g clip-path="url(#ball)">${ball(CHALK_DARK)}${ball(CHALK, 18)}</g>
        ${ringing(CHALK)}
    </g>`;

export const SILHOUETTE = `<g transform="${SWING}">${engraved(bell('white'))}${ball('white')}${ringing('white')}</g>`;

export const SQUARE_GROUND = `<rect x="-512" y="-512" width="1024" height="1024" fill="${NAVY}"/>`;
export const ROUNDED_GROUND = `<rect x="-440" y="-440" width="880" height="880" rx="190" fill="${NAVY}"/>`;

/** A square picture of the `span` units around the origin. */
export function svg(content: string, span: number): string {
    return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-span / 2} ${-span / 2} ${span} ${span}">${content}</svg>`;
}
