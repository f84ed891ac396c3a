import type {HaloTextProps} from './HaloText.types';
import {LINE_HEIGHT, TEXT_INSET} from './mapLabel';

const ALL_ROUND = Array.from({length: 12}, (_, index) => {
  const angle = (index * Math.PI) / 6;
  return [Math.cos, Math.sin]
    .map(part => `${(1.6 * part(angle)).toFixed(2)}px`)
    .join(' ');
});

// Not SVG text, which a browser lays out again on every frame of a pan.
export function HaloText({
  lines,
  align,
  color,
  halo,
  fontFamily,
  fontSize,
  testID,
}: HaloTextProps) {
  return (
    <div
      data-testid={testID}
      translate="no"
      style={{
        color,
        fontFamily,
        fontSize,
        lineHeight: LINE_HEIGHT,
        marginInline: TEXT_INSET,
        textAlign: align,
        textShadow: ALL_ROUND.map(offset => `${offset} ${halo}`).join(),
        whiteSpace: 'pre',
      }}>
      {lines.join('\n')}
    </div>
  );
}
