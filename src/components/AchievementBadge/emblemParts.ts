import type {Material} from '@/theme';

/** A primitive on the 96 × 96 badge canvas. */
export type EmblemPart = {material: Material} & (
  | {kind: 'ball'; x: number; y: number; radius: number}
  | {kind: 'shape'; path: string}
  | {kind: 'line'; path: string; width: number}
  | {kind: 'text'; text: string; y: number; size: number}
);

export function createBall(
  material: Material,
  x: number,
  y: number,
  radius: number,
): EmblemPart {
  return {kind: 'ball', material, x, y, radius};
}

export function createShape(material: Material, path: string): EmblemPart {
  return {kind: 'shape', material, path};
}

export function createLine(
  material: Material,
  width: number,
  path: string,
): EmblemPart {
  return {kind: 'line', material, width, path};
}

/** Centred horizontally, with its baseline at `y`. */
export function createText(
  material: Material,
  text: string,
  y: number,
  size: number,
): EmblemPart {
  return {kind: 'text', material, text, y, size};
}

export function createSparkle(
  x: number,
  y: number,
  radius: number,
): EmblemPart {
  const curveTo = (endX: number, endY: number) => `Q${x} ${y} ${endX} ${endY}`;
  return createShape(
    'gold',
    `M${x} ${y - radius}${curveTo(x + radius, y)}${curveTo(x, y + radius)}${curveTo(x - radius, y)}${curveTo(x, y - radius)}Z`,
  );
}

export function createNumberedBall(
  material: Material,
  text: string,
): EmblemPart[] {
  return [
    createBall(material, 48, 47, 19),
    createBall('ivory', 48, 47, 11),
    createText('black', text, 51.6, 13),
  ];
}

export function createBallRing(ballCount: number): EmblemPart[] {
  const ringMaterials: Material[] = ['red', 'gold', 'blue', 'green', 'wood'];
  return Array.from({length: ballCount}, (_item, index) => {
    const angle = (2 * Math.PI * index) / ballCount;
    return createBall(
      ringMaterials[index % ringMaterials.length] ?? 'red',
      48 + 23 * Math.sin(angle),
      48 - 23 * Math.cos(angle),
      5.5,
    );
  });
}

export function createRack(material: Material): EmblemPart[] {
  return [0, 1, 2].flatMap(rowIndex =>
    Array.from({length: rowIndex + 1}, (_item, columnIndex) =>
      createBall(
        material,
        48 + (2 * columnIndex - rowIndex) * 8,
        30 + rowIndex * 14,
        7.8,
      ),
    ),
  );
}
