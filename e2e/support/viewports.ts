export const LANDSCAPE = { width: 1194, height: 834 };
export const PORTRAIT = { width: 820, height: 1180 };
