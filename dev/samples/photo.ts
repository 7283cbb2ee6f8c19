import { clamp, once } from 'es-toolkit';
import { PNG } from 'pngjs';

import type { SampleFile } from './sampleFile';

const WIDTH = 800;
const HEIGHT = 600;
const BRICK_WIDTH = 130;
const BRICK_HEIGHT = 46;
const JOINT_WIDTH = 6;

type Rgb = [red: number, green: number, blue: number];

const BRICK_COLOR: Rgb = [172, 84, 60];
const MORTAR_COLOR: Rgb = [205, 198, 184];
const CRACK_COLOR: Rgb = [34, 26, 24];

/** Deterministic, between 0 and 1. */
function getNoise(x: number, y: number): number {
  return Math.abs(Math.sin(x * 12.9898 + y * 78.233) * 43758.5453) % 1;
}

function isInCrack(x: number, y: number): boolean {
  const centerX = 250 + y * 0.5 + 26 * Math.sin(y / 37) + 7 * Math.sin(y / 9);
  return Math.abs(x - centerX) < 1 + y / 90;
}

function getPixel(x: number, y: number): number[] {
  if (isInCrack(x, y)) {
    return CRACK_COLOR;
  }
  const rowIndex = Math.floor(y / BRICK_HEIGHT);
  const shiftedX = x + ((rowIndex % 2) * BRICK_WIDTH) / 2;
  const isJoint =
    y % BRICK_HEIGHT < JOINT_WIDTH || shiftedX % BRICK_WIDTH < JOINT_WIDTH;
  const brickShade = getNoise(Math.floor(shiftedX / BRICK_WIDTH), rowIndex);
  const brightness =
    (isJoint ? 1 : 0.8 + 0.3 * brickShade) * (1.1 - (0.3 * y) / HEIGHT);
  return (isJoint ? MORTAR_COLOR : BRICK_COLOR).map(channel =>
    clamp(channel * brightness, 0, 255),
  );
}

const drawCrackedWall = once((): Buffer => {
  const image = new PNG({ width: WIDTH, height: HEIGHT });
  for (let y = 0; y < HEIGHT; y++) {
    for (let x = 0; x < WIDTH; x++) {
      image.data.set([...getPixel(x, y), 255], (y * WIDTH + x) * 4);
    }
  }
  return PNG.sync.write(image);
});

/** A PNG of a cracked brick wall, as evidence in a construction case. */
export function createPhotoFile(name: string): SampleFile {
  return { name, mimeType: 'image/png', buffer: drawCrackedWall() };
}
