/** Opaque enough for grey text over a white wall, and still visible over a black picture. */
export const overlayColor = '#11161DE6';
