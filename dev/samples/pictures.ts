import { createLandscape } from './landscape';
import type { Color, Picture } from './raster';
import { createStillLife, type Vessel } from './stillLife';

export interface Product {
  name: string;
  picture: Picture;
}

function createProduct(
  name: string,
  wall: Color,
  glaze: Color,
  profile: Vessel['profile'],
  height: number,
): Product {
  return {
    name,
    picture: createStillLife(wall, 0xf1e9dd, [{ profile, glaze, offsetX: 0, height }]),
  };
}

export const PRODUCTS = {
  moonJar: createProduct('Moon jar', 0xd98e6b, 0xfaf3e6, 'moonJar', 0.56),
  bottle: createProduct('Stem bottle', 0xf0cf8e, 0x1f4e8c, 'bottle', 0.7),
  amphora: createProduct('Amphora', 0xa9c2b0, 0xc8552f, 'amphora', 0.68),
  carafe: createProduct('Carafe', 0xefc3bb, 0x2f6b5a, 'carafe', 0.64),
  bowl: createProduct('Serving bowl', 0x35597a, 0xf0b43c, 'bowl', 0.31),
  gourd: createProduct('Gourd vase', 0xcfc6e6, 0x7a2f52, 'gourd', 0.68),
  beaker: createProduct('Beaker', 0xe9b44c, 0x30343c, 'beaker', 0.46),
  budVase: createProduct('Bud vase', 0x3f6b5e, 0xf3c6b8, 'bottle', 0.58),
};

export const PICTURES = {
  cover: createStillLife(0xd9825b, 0xf3e7d7, [
    { profile: 'bottle', glaze: 0x1f4e8c, offsetX: -0.1, height: 0.7 },
    { profile: 'moonJar', glaze: 0xfaf3e6, offsetX: 0.22, height: 0.42 },
    { profile: 'bowl', glaze: 0xf0b43c, offsetX: -0.32, height: 0.15 },
  ]),
  shelf: createStillLife(0x9db8a8, 0xeee4d4, [
    { profile: 'amphora', glaze: 0xc8552f, offsetX: -0.36, height: 0.62 },
    { profile: 'gourd', glaze: 0xfaf3e6, offsetX: 0.04, height: 0.5 },
    { profile: 'carafe', glaze: 0x23405f, offsetX: 0.4, height: 0.58 },
  ]),
  table: createStillLife(0x2c4663, 0xdcc7a8, [
    { profile: 'carafe', glaze: 0xf3c6b8, offsetX: 0.08, height: 0.64 },
    { profile: 'bowl', glaze: 0xfaf3e6, offsetX: -0.36, height: 0.22 },
    { profile: 'beaker', glaze: 0xf0b43c, offsetX: 0.42, height: 0.28 },
  ]),
  dusk: createLandscape(
    { zenith: 0x5b4b9a, horizon: 0xfca36b, sun: 0xfff1c9, ground: 0x24173f, haze: 0xd9788a },
    1,
  ),
  coast: createLandscape(
    { zenith: 0x4f9bc4, horizon: 0xf6ecd2, sun: 0xffffff, ground: 0x0c3b43, haze: 0xa9d2cf },
    4.2,
  ),
  desert: createLandscape(
    { zenith: 0xf0a868, horizon: 0xfde8c0, sun: 0xfffbef, ground: 0x6b2417, haze: 0xf0a66e },
    8.3,
  ),
};

/** A terracotta disc with the outline of a bowl, on white. */
export const LOGO: Picture = (width) => (pixel, column, row) => {
  const x = (column + 0.5) / width - 0.5;
  const y = (row + 0.5) / width - 0.5;
  pixel.paint(0xffffff);
  pixel.paint(0xc8552f, (0.48 - Math.hypot(x, y)) * width);
  pixel.paint(0xffffff, Math.min(0.3 - Math.hypot(x, y + 0.04), y + 0.04) * width);
  pixel.paint(0xffffff, (0.08 - Math.hypot(x, y + 0.19)) * width);
};
