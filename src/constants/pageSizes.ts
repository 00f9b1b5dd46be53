// In points.
export const LETTER_PORTRAIT = { width: 612, height: 792 };

export const LETTER_LANDSCAPE = { width: 792, height: 612 };
