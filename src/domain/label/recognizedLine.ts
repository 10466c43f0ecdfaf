export interface RecognizedLine {
  text: string;
  /** The line's bounds in image pixels, or null when the recognizer reports no positions. */
  frame: { left: number; top: number; width: number; height: number } | null;
}
