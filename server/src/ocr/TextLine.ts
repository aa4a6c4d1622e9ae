/** An axis-aligned rectangle in pixels, after the page has been rotated so that its text is horizontal. */
export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface TextLine {
  text: string;
  /** Mean probability of the line's characters, from 0 to 1. */
  confidence: number;
  box: Box;
}

export interface TextPage {
  width: number;
  height: number;
  /** In reading order: top to bottom, then left to right. */
  lines: TextLine[];
}
