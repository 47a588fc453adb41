export interface Coordinates {
  lat: number;
  lon: number;
}

export interface Geolocation {
  /** One recent fix, or null on failure or timeout. Shows no prompt. */
  getPosition(): Promise<Coordinates | null>;
}
