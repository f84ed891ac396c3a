/** Centred on x and y. */
export type LabelBox = {x: number; y: number; width: number; height: number};

/** SVG text cannot be measured before it is drawn. Hangul is square; Latin and digits are narrower. */
export function estimateTextWidth(text: string, fontSize: number): number {
  const ems = [...text].reduce(
    (sum, letter) =>
      sum + (letter >= 'ᄀ' ? 0.92 : /[MWmw]/.test(letter) ? 0.88 : 0.6),
    0,
  );
  return ems * fontSize;
}

export function collides(
  label: LabelBox,
  others: readonly LabelBox[],
  gap: number,
): boolean {
  return others.some(
    other =>
      Math.abs(other.x - label.x) < (other.width + label.width) / 2 + gap &&
      Math.abs(other.y - label.y) < (other.height + label.height) / 2,
  );
}

/** Keeps each label that is clear of all those before it.  */
export function withoutCollisions<Label extends LabelBox>(
  byPriority: readonly Label[],
  gap: number,
): Label[] {
  const kept: Label[] = [];
  for (const label of byPriority) {
    if (!collides(label, kept, gap)) kept.push(label);
  }
  return kept;
}
