import {
  FlexWidget,
  TextWidget,
  type HexColor,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import {PALETTES, type Colors} from '../lib/theme';
import type {WidgetContent} from './widgetContent';

/** As in app.config.js. */
export const ANDROID_WIDGET_NAME = 'Stars';

export function androidWidget(content: WidgetContent): WidgetRepresentation {
  return {
    light: <StarsWidget {...content} colors={PALETTES.light} />,
    dark: <StarsWidget {...content} colors={PALETTES.dark} />,
  };
}

function StarsWidget({rows, note, colors}: WidgetContent & {colors: Colors}) {
  const {surface, text, muted} = colors as Record<keyof Colors, HexColor>;
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={note}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'center',
        paddingHorizontal: 14,
        paddingVertical: 6,
        borderRadius: 20,
        backgroundColor: surface,
      }}>
      {rows.map(({link, name, level, color, faded}) => (
        <FlexWidget
          key={link}
          clickAction="OPEN_URI"
          clickActionData={{uri: link}}
          accessibilityLabel={`${name}, ${level}`}
          style={{
            width: 'match_parent',
            height: 48,
            flexDirection: 'row',
            alignItems: 'center',
          }}>
          <FlexWidget
            style={{
              width: 14,
              height: 14,
              marginRight: 10,
              borderRadius: 7,
              backgroundColor: `${color}${faded ? '66' : ''}` as HexColor,
            }}
          />
          <FlexWidget style={{flex: 1}}>
            <TextWidget
              text={name}
              maxLines={1}
              truncate="END"
              style={{fontSize: 15, color: faded ? muted : text}}
            />
          </FlexWidget>
          <TextWidget
            text={level}
            style={{fontSize: 13, marginLeft: 8, color: muted}}
          />
        </FlexWidget>
      ))}
      <TextWidget
        text={note}
        style={{fontSize: rows.length ? 11 : 15, color: muted}}
      />
    </FlexWidget>
  );
}
