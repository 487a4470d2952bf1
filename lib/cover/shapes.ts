/** SVG path data. Shapes of one colour are joined into one path, which keeps a thumbnail to a few native views. */
export function path(commands: TemplateStringsArray, ...numbers: number[]): string {
  return String.raw(commands, ...numbers.map((number) => Number(number.toFixed(2))));
}

// Every closed shape runs clockwise, so that two which overlap in one path leave no hole.

export const disc = (x: number, y: number, r: number) =>
  path`M${x - r} ${y}a${r} ${r} 0 1 1 ${2 * r} 0a${r} ${r} 0 1 1 ${-2 * r} 0Z`;

export const sparkle = (x: number, y: number, r: number) =>
  path`M${x} ${y - r}Q${x} ${y} ${x + r} ${y}Q${x} ${y} ${x} ${y + r}Q${x} ${y} ${x - r} ${y}Q${x} ${y} ${x} ${y - r}Z`;

export const crescent = (x: number, y: number, r: number) =>
  path`M${x + 0.9 * r} ${y + 0.436 * r}A${r} ${r} 0 1 1 ${x} ${y - r}A${0.86 * r} ${0.86 * r} 0 0 0 ${x + 0.9 * r} ${y + 0.436 * r}Z`;

// These stand on `base`, centred on `x`.

export const block = (x: number, base: number, width: number, height: number) =>
  path`M${x - width / 2} ${base}v${-height}h${width}v${height}Z`;

export const peak = (x: number, base: number, width: number, height: number) =>
  path`M${x - width / 2} ${base}L${x} ${base - height}L${x + width / 2} ${base}Z`;

export const doorway = (x: number, base: number, width: number, height: number) =>
  path`M${x - width / 2} ${base}v${width / 2 - height}a${width / 2} ${width / 2} 0 0 1 ${width} 0V${base}Z`;

export const dome = (x: number, base: number, width: number, height: number) =>
  path`M${x - width / 2} ${base}C${x - width * 0.62} ${base - height * 0.65} ${x - width * 0.15} ${base - height * 0.7} ${x} ${base - height}` +
  path`C${x + width * 0.15} ${base - height * 0.7} ${x + width * 0.62} ${base - height * 0.65} ${x + width / 2} ${base}Z`;

export const flame = (x: number, base: number, width: number, height: number) =>
  path`M${x} ${base}C${x - width} ${base - height * 0.08} ${x - width * 0.3} ${base - height * 0.8} ${x} ${base - height}` +
  path`C${x + width * 0.3} ${base - height * 0.8} ${x + width} ${base - height * 0.08} ${x} ${base}Z`;

/** The pointed arch that frames large covers, `inset` inside a box of 100 by `height`. */
export const arch = (height: number, inset: number) =>
  path`M50 ${inset}C62 11 ${100 - inset} 21 ${100 - inset} 50V${height - inset - 7}q0 7 -7 7H${inset + 7}q-7 0 -7 -7V50C${inset} 21 38 11 50 ${inset}Z`;
