import { escape } from 'html-escaper';

export interface Markup {
    readonly source: string;
}

type Part = Markup | string | number | false | null | readonly Part[];

function sourceOf(part: Part | undefined): string {
    if (typeof part === 'string' || typeof part === 'number') return escape(String(part));
    if (!part) return '';
    return 'source' in part ? part.source : part.map(sourceOf).join('');
}

/** HTML in which every string put in is escaped, so that no name can become a tag. */
export const markup = (literals: TemplateStringsArray, ...parts: Part[]): Markup => ({
    source: literals.map((literal, index) => literal + sourceOf(parts[index])).join(''),
});
