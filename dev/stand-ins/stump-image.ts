/** Draws a stump from above on a canvas, as the subject of the stand-in camera. */
import { buildCrossSection } from '@/lib/drawing/cross-section';

import { createRandomGenerator, type RandomGenerator } from '@/dev/random';

const LONG_EDGE_PX = 1600;
const SHORT_EDGE_PX = 1200;
const LITTER_COUNT = 7000;

/** Returns a JPEG data URI. Equal seeds give equal images, and every fourth is in landscape. */
export function drawStumpImage(seed: number): string {
  const random = createRandomGenerator(seed);
  const isLandscape = seed % 4 === 0;
  const canvas = document.createElement('canvas');
  canvas.width = isLandscape ? LONG_EDGE_PX : SHORT_EDGE_PX;
  canvas.height = isLandscape ? SHORT_EDGE_PX : LONG_EDGE_PX;
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The canvas has no 2d context');
  drawGround(context, random);
  drawStump(context, random);
  return canvas.toDataURL('image/jpeg', 0.9);
}

function drawGround(context: CanvasRenderingContext2D, random: RandomGenerator) {
  const { width, height } = context.canvas;
  const maxHue = random(45, 115);
  context.fillStyle = 'hsl(40 25% 14%)';
  context.fillRect(0, 0, width, height);
  for (let index = 0; index < LITTER_COUNT; index += 1) {
    context.fillStyle = `hsl(${random(22, maxHue)} ${random(25, 45)}% ${random(14, 38)}%)`;
    context.beginPath();
    context.ellipse(
      random(0, width),
      random(0, height),
      random(10, 42),
      random(2, 11),
      random(0, Math.PI),
      0,
      2 * Math.PI,
    );
    context.fill();
  }
}

function drawStump(context: CanvasRenderingContext2D, random: RandomGenerator) {
  const { width, height } = context.canvas;
  const paths = buildCrossSection(random(0.88, 1.12), Math.round(random(16, 30)));
  const outline = new Path2D(paths.outlinePath);
  const hue = random(26, 40);
  const scale = random(7.5, 10.5);
  context.translate(width * random(0.46, 0.54), height * random(0.46, 0.54));
  context.rotate(random(0, 2 * Math.PI));
  context.scale(scale, scale);

  Object.assign(context, { shadowColor: '#000', shadowBlur: 90, shadowOffsetY: 45 });
  Object.assign(context, { strokeStyle: 'hsl(24 30% 21%)', lineWidth: 8 });
  context.stroke(outline);
  context.shadowColor = 'transparent';

  const wood = context.createRadialGradient(4, -4, 2, 0, 0, 48);
  wood.addColorStop(0, `hsl(${hue - 6} 48% 50%)`);
  wood.addColorStop(1, `hsl(${hue} 55% ${random(68, 80)}%)`);
  context.fillStyle = wood;
  context.fill(outline);

  Object.assign(context, { strokeStyle: `hsl(${hue - 8} 45% 34% / 55%)`, lineWidth: 0.35 });
  context.stroke(new Path2D(paths.growthRingsPath));
  Object.assign(context, { strokeStyle: 'hsl(22 35% 20%)', lineWidth: 0.5 });
  context.stroke(new Path2D(`M-9,${random(0, 12)}L4.6,-4.6l9,${random(4, 9)}l${random(6, 14)},9`));
}
