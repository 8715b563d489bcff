import type { View } from 'react-native';
import type { Words } from '../i18n/words';

/** In points, 72 to the inch. */
export interface Paper {
    readonly width: number;
    readonly height: number;
    readonly margin: number;
}

export type TextFileKind = 'csv' | 'json';

export interface SharedFile {
    readonly kind: 'png' | 'pdf' | TextFileKind;
    /** Without the extension, which is its kind. */
    readonly name: string;
    readonly uri: string;
}

export interface SharedText {
    readonly kind: 'text';
    readonly message: string;
}

export type SharedItem = SharedFile | SharedText;

export interface PickedFile {
    readonly byteCount: number;
    /** Reads the whole file into memory, so check `byteCount` first. */
    readText(): Promise<string>;
}

export interface Sharing {
    /** The view must be laid out. The picture has its size in the device's pixels. */
    makePicture(view: View, name: string): Promise<SharedFile>;
    makePdf(html: string, paper: Paper, name: string): Promise<SharedFile>;
    /** Writes `text` as UTF-8. */
    makeTextFile(text: string, kind: TextFileKind, name: string): Promise<SharedFile>;
    /** Opens the system's file picker. Resolves to null if the user cancels. */
    pickFile(): Promise<PickedFile | null>;
    /** Opens the share sheet. Cancelling resolves just as sharing does, and it may never settle at all. */
    share(item: SharedItem, words: Words): Promise<void>;
}
