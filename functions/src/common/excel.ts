/** Excel measures a column in digits of its default font. Import and export use this width. */
export const POINTS_PER_DIGIT = 7;
