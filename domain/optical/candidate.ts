/** A suggested position, as fractions (0–1) of the image width and height. */
export interface Candidate {
  x: number;
  y: number;
}
