import { type Color, computeSmoothStep, type Picture, type Pixel } from './raster';

/** Radii from foot to rim, as fractions of the vessel's height. */
const PROFILES = {
  moonJar: [0.2, 0.38, 0.47, 0.5, 0.47, 0.38, 0.22, 0.2],
  bottle: [0.13, 0.2, 0.235, 0.225, 0.16, 0.075, 0.05, 0.048, 0.065],
  amphora: [0.12, 0.16, 0.23, 0.285, 0.3, 0.24, 0.12, 0.11, 0.16],
  carafe: [0.25, 0.28, 0.25, 0.19, 0.13, 0.11, 0.14, 0.18],
  gourd: [0.14, 0.26, 0.28, 0.21, 0.125, 0.18, 0.17, 0.08, 0.075],
  beaker: [0.3, 0.37, 0.385, 0.39, 0.395, 0.4],
  bowl: [0.42, 0.72, 0.92, 1.04, 1.1, 1.12],
};

/** Lengths are fractions of the picture's height. */
export interface Vessel {
  profile: keyof typeof PROFILES;
  glaze: Color;
  /** From the picture's center. */
  offsetX: number;
  height: number;
}

const TABLE_EDGE_Y = 0.7;
const FOOT_Y = 0.84;
const CLAY_COLOR = 0xdcc3a1;

/** Catmull-Rom interpolation of `radii` at `fraction` (0 to 1) of the height. */
function interpolateRadius(radii: number[], fraction: number): number {
  const position = Math.min(1, Math.max(0, fraction)) * (radii.length - 1);
  const index = Math.floor(position);
  const t = position - index;
  const [a = 0, b = 0, c = 0, d = 0] = [-1, 0, 1, 2].map(
    (step) => radii[Math.min(radii.length - 1, Math.max(0, index + step))],
  );
  return b + (t * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)))) / 2;
}

/** Returns the functions that draw `vessel` and its shadow. `x` and `y` are in picture heights. */
function createVesselPainter(vessel: Vessel, pixelHeight: number) {
  const radii = PROFILES[vessel.profile];
  const sampleCount = Math.ceil(vessel.height * pixelHeight);
  const radiusTable = Float32Array.from(
    { length: sampleCount + 1 },
    (_, index) => interpolateRadius(radii, index / sampleCount) * vessel.height,
  );
  const getRadius = (level: number) => radiusTable[Math.round(level * sampleCount)] ?? 0;
  const maxRadius = Math.max(...radii) * vessel.height;

  function paintShadow(pixel: Pixel, x: number, y: number) {
    const shadowX = (x - vessel.offsetX - maxRadius * 0.55) / (maxRadius * 1.7);
    const shadowY = (y - FOOT_Y + 0.012) / 0.045;
    const distance = shadowX * shadowX + shadowY * shadowY;
    if (distance < 1) pixel.multiply(1 - 0.42 * computeSmoothStep(1, 0, distance));
  }

  function paintBody(pixel: Pixel, x: number, y: number) {
    const level = (FOOT_Y - y) / vessel.height;
    if (level < 0 || level > 1) return;
    const radius = getRadius(level);
    const coverage = (radius - Math.abs(x - vessel.offsetX)) * pixelHeight;
    if (coverage <= 0) return;

    const side = (x - vessel.offsetX) / radius;
    const slope =
      (getRadius(Math.max(0, level - 0.03)) - getRadius(Math.min(1, level + 0.03))) /
      (0.06 * vessel.height);
    const normalScale = 1 / Math.sqrt(1 + slope * slope);
    const front = Math.sqrt(1 - side * side);
    const diffuse = (-0.55 * side + 0.42 * slope + 0.72 * front) * normalScale;
    const specular = (-0.42 * side + 0.28 * slope + 0.863 * front) * normalScale;
    const glazeEdge = 0.2 - 0.035 * front + 0.008 * Math.sin(side * 9);
    const ridges = 0.012 * Math.sin((level + 0.03 * front) * 150);

    pixel.paint(vessel.glaze, coverage);
    if (coverage < 1) return;
    pixel.paint(CLAY_COLOR, computeSmoothStep(glazeEdge + 0.004, glazeEdge, level));
    pixel.paint(CLAY_COLOR, 0.7 * computeSmoothStep(0.965, 1, level));
    pixel.multiply(0.6 + 0.48 * Math.max(diffuse, -0.15) + ridges);
    if (level > glazeEdge) pixel.paint(0xffffff, 0.5 * computeSmoothStep(0.955, 1.01, specular));
  }

  return { paintShadow, paintBody };
}

/** A studio photograph of glazed vessels on a table. Later vessels stand in front. */
export function createStillLife(wall: Color, table: Color, vessels: Vessel[]): Picture {
  return (width, height) => {
    const painters = vessels.map((vessel) => createVesselPainter(vessel, height));
    return (pixel, column, row) => {
      const x = (column - width / 2) / height;
      const y = row / height;
      pixel.paint(wall);
      pixel.paint(table, (y - TABLE_EDGE_Y) * 250);
      const windowLight = computeSmoothStep(0.34, 0.27, Math.abs(x - 0.55 * y + 0.3));
      pixel.multiply(0.93 + 0.1 * windowLight - 0.07 * x);
      for (const painter of painters) painter.paintShadow(pixel, x, y);
      for (const painter of painters) painter.paintBody(pixel, x, y);
    };
  };
}
