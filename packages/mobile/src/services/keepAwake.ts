export interface KeepAwake {
    /** Holds the screen on until the returned function is called. Neither call throws. */
    hold(): () => void;
}
