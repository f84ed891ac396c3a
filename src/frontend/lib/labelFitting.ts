/** Centred on x and y. */
export type LabelBox = {x: number; y: number; width: number; height: number};

function emsOf(letter: string): number {
  if (letter >= 'ᄀ') return 0.9;
  if (/[MWmw]/.test(letter)) return 0.9;
  if (/[A-HJ-Z&]/.test(letter)) return 0.7;
  return /[Iijlftr .·’-]/.test(letter) ? 0.36 : 0.6;
}

/** Text cannot be measured before it is drawn. This errs on the wide side. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return [...text].reduce((sum, letter) => sum + emsOf(letter), 0) * fontSize;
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

/** Keeps each label that is clear of all those before it. */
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
