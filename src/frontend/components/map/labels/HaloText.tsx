import Svg, {Text} from 'react-native-svg';
import type {HaloTextProps} from './HaloText.types';
import {LINE_HEIGHT, TEXT_INSET} from './mapLabel';

/** A phone's text cannot be outlined, so this is drawn: the halo, then the letters. */
export function HaloText({
  lines,
  width,
  align,
  color,
  halo,
  testID,
  ...font
}: HaloTextProps) {
  const lineHeight = font.fontSize * LINE_HEIGHT;
  const [x, textAnchor] = (
    {
      left: [TEXT_INSET, 'start'],
      center: [width / 2, 'middle'],
      right: [width - TEXT_INSET, 'end'],
    } as const
  )[align];
  const draw = (stroke: string) =>
    lines.map((line, index) => (
      <Text
        key={index}
        {...font}
        x={x}
        y={(index + 0.8) * lineHeight}
        textAnchor={textAnchor}
        fill={color}
        stroke={stroke}
        strokeWidth={3}
        strokeLinejoin="round">
        {line}
      </Text>
    ));
  return (
    <Svg width={width} height={lines.length * lineHeight + 1} testID={testID}>
      {draw(halo)}
      {draw('none')}
    </Svg>
  );
}
