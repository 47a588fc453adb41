// The radar is drawn in a unit circle centred on the origin.
export const RADAR_VIEW_BOX = '-1 -1 2 2';
export const RADAR_DISC_RADIUS = 0.9;
export const RADAR_HUB_RADIUS = 0.31;

const MIN_DOT_RADIUS = 0.44;
const MAX_DOT_RADIUS = 0.82;

// Irrational steps spread consecutive seeds evenly over the disc.
const ANGLE_STEP_TURNS = 0.754878;
const RADIUS_STEP = 0.56984;

/** `turns` runs clockwise from the top. */
const getRadarPoint = (turns: number, radius: number) => ({
  x: radius * Math.sin(turns * 2 * Math.PI),
  y: -radius * Math.cos(turns * 2 * Math.PI),
});

export const formatRadarPoint = (turns: number, radius: number): string => {
  const {x, y} = getRadarPoint(turns, radius);
  return `${x.toFixed(4)} ${y.toFixed(4)}`;
};

export const getDotPosition = (seed: number) =>
  getRadarPoint(
    seed * ANGLE_STEP_TURNS,
    MIN_DOT_RADIUS +
      ((seed * RADIUS_STEP) % 1) * (MAX_DOT_RADIUS - MIN_DOT_RADIUS),
  );
