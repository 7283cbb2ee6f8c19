import { encode } from '../uqr/index.mjs';

const MODULE_PIXELS = 12;
const QUIET_ZONE_MODULES = 4;

export function drawQrCode(canvas, text) {
  const { data, size } = encode(text, { ecc: 'M', border: QUIET_ZONE_MODULES });
  canvas.width = size * MODULE_PIXELS;
  canvas.height = size * MODULE_PIXELS;
  const context = canvas.getContext('2d');
  context.scale(MODULE_PIXELS, MODULE_PIXELS);
  for (const [y, row] of data.entries()) {
    for (const [x, isDark] of row.entries()) {
      context.fillStyle = isDark ? 'black' : 'white';
      context.fillRect(x, y, 1, 1);
    }
  }
}

export function clearQrCode(canvas) {
  canvas.getContext('2d').clearRect(0, 0, canvas.width, canvas.height);
}
