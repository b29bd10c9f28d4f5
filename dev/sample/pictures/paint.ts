import type { Tone } from '@/dev/sample/types';

export type Brush = OffscreenCanvasRenderingContext2D;

export type Point = readonly [x: number, y: number];

/** The body color under a light from −1 (extinction) to 1 (a flash). */
export function shade([hue, saturation, lightness, flash]: Tone, light: number, alpha = 1): string {
  const level = Math.max(-1, Math.min(1, light));
  const change = level > 0 ? level ** 1.5 * (94 - lightness) : level * lightness * 0.86;
  return `hsl(${hue + flash * level} ${saturation}% ${lightness + change}% / ${alpha})`;
}

export function white(alpha: number): string {
  return `rgb(255 255 255 / ${alpha})`;
}

function withStops(gradient: CanvasGradient, colors: string[]): CanvasGradient {
  colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
  return gradient;
}

export function fade(brush: Brush, from: Point, to: Point, colors: string[]): CanvasGradient {
  return withStops(brush.createLinearGradient(...from, ...to), colors);
}

export function glow(brush: Brush, at: Point, radius: number, colors: string[]): CanvasGradient {
  return withStops(brush.createRadialGradient(...at, 0, ...at, radius), colors);
}

export function fill(brush: Brush, path: Path2D, style: string | CanvasGradient): void {
  brush.fillStyle = style;
  brush.fill(path);
}
