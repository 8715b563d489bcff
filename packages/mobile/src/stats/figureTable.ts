export interface FigureColumn {
    readonly label: string;
    readonly abbreviation: string;
    readonly isEmphasized?: boolean;
}

export interface FigureRow {
    readonly key: string;
    readonly name: string;
    readonly detail?: string;
    readonly rank?: number;
    readonly colorHex?: string;
    /** True for goals that belong to no player. */
    readonly isAdjustment?: boolean;
    /** One value per column; an empty string where the column does not apply. */
    readonly values: readonly string[];
    /** Replaces `values` for screen readers. */
    readonly spokenValues?: readonly string[];
}

export interface FigureTableContent {
    readonly nameHeading: string;
    readonly columns: readonly FigureColumn[];
    readonly rows: readonly FigureRow[];
}
