import { type Color, computeSmoothStep, type Picture } from './raster';

export interface LandscapePalette {
  zenith: Color;
  horizon: Color;
  sun: Color;
  /** The nearest ridge. Farther ones fade toward `haze`. */
  ground: Color;
  haze: Color;
}

const RIDGE_COUNT = 5;
const OCTAVE_COUNT = 7;
const SUN_Y = 0.3;
const SUN_RADIUS = 0.075;

/** Returns the ridge's distance from the top. It and `x` are in picture heights. */
function computeRidgeY(x: number, ridgeIndex: number, seed: number): number {
  let y = 0.44 + ridgeIndex * 0.105;
  for (let octave = 0; octave < OCTAVE_COUNT; octave++) {
    const phase = (seed + ridgeIndex * 2.4) * (octave + 1.7);
    y += 0.11 * 0.47 ** octave * (Math.abs(Math.sin(x * 2.1 ** (octave + 1) + phase)) - 0.55);
  }
  return y;
}

/** Mountain ridges in haze under a low sun. `seed` varies the ridges and the sun's position. */
export function createLandscape(palette: LandscapePalette, seed: number): Picture {
  return (width, height) => {
    const ridges = Array.from({ length: RIDGE_COUNT }, (_, ridgeIndex) =>
      Float32Array.from({ length: width }, (_, column) =>
        computeRidgeY(column / height, ridgeIndex, seed),
      ),
    );
    const sunX = (width / height) * (0.5 + 0.22 * Math.sin(seed));

    const computeDepth = (ridgeIndex: number, column: number, y: number) =>
      y - (ridges[ridgeIndex]?.[column] ?? 1);

    return (pixel, column, row) => {
      const y = row / height;
      // Drawing starts at the nearest ridge that covers the pixel, or at the sky (-1).
      let firstIndex = RIDGE_COUNT - 1;
      while (firstIndex >= 0 && computeDepth(firstIndex, column, y) * height < 1) firstIndex--;
      if (firstIndex < 0) {
        const sunOffsetX = column / height - sunX;
        const sunDistance = Math.sqrt(sunOffsetX * sunOffsetX + (y - SUN_Y) * (y - SUN_Y));
        pixel.paint(palette.zenith);
        pixel.paint(palette.horizon, y / 0.46);
        pixel.paint(palette.sun, 0.5 * computeSmoothStep(0.4, 0, sunDistance));
        pixel.paint(palette.sun, (SUN_RADIUS - sunDistance) * height);
      }
      for (let ridgeIndex = Math.max(0, firstIndex); ridgeIndex < RIDGE_COUNT; ridgeIndex++) {
        const depth = computeDepth(ridgeIndex, column, y);
        if (depth <= 0) continue;
        const coverage = Math.min(1, depth * height);
        pixel.paint(palette.haze, coverage);
        pixel.paint(palette.ground, coverage * ((ridgeIndex + 0.8) / RIDGE_COUNT - depth * 0.9));
      }
    };
  };
}
