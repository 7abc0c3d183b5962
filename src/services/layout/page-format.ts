export const SIDE_MARGINS = { narrow: 14, normal: 24, wide: 40 };
