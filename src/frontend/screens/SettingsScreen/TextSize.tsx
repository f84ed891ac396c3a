import Slider from '@react-native-community/slider';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {defineMessages} from '../../../core/wording/defineMessages';
import {Adjustable} from '../../components/Adjustable';
import {Heading, Text, TEXT_VARIANTS} from '../../components/Text';
import {useTheme} from '../../contexts/ThemeContext';
import {MAX_TEXT_SCALE, TARGET} from '../../lib/theme';
import {useSystemTextScale} from '../../platform/systemTextScale';
import {touchAction} from '../../platform/touchAction';
import {settingsActions} from '../../stores/settings';
import {verdictText} from '../../wording/verdictWords';

const m = defineMessages({
  title: {id: 'settings.textSize', defaultMessage: 'Text size'},
  preview: {
    id: 'settings.textPreview',
    defaultMessage: 'Preview at {percent}%',
    description: 'Above a line of text in the size being chosen',
  },
  floor: {
    id: 'settings.textFloor',
    defaultMessage:
      'Your device’s own text size is {percent}%. To go smaller, change it there.',
    description: 'Why the slider stops short of 100%',
  },
});

const STEP = 0.25;

/** Previews while the thumb is held and applies on release, so the page does not move under the finger. */
export function TextSize() {
  const intl = useIntl();
  const {colors, textScale} = useTheme();
  const smallest = Math.min(useSystemTextScale(), MAX_TEXT_SCALE);
  const isFixed = smallest === MAX_TEXT_SCALE;
  const [previewed, setPreviewed] = useState<number | null>(null);
  const scale = previewed ?? textScale;
  const percent = Math.round(scale * 100);
  const {size, line} = TEXT_VARIANTS.body;
  const title = intl.formatMessage(m.title);

  function apply(chosen: number) {
    // At the device's size, the app goes on following the device.
    settingsActions.change({
      textScale: chosen > smallest + STEP / 10 ? chosen : 1,
    });
    setPreviewed(null);
  }

  return (
    <View>
      <Heading>{title}</Heading>
      <Adjustable
        label={title}
        value={Math.floor((scale - 1) / STEP)}
        last={(MAX_TEXT_SCALE - 1) / STEP}
        pageStep={2}
        valueText={`${percent}%`}
        onChange={steps => apply(1 + steps * STEP)}>
        <View aria-hidden>
          <Slider
            minimumValue={1}
            maximumValue={MAX_TEXT_SCALE}
            lowerLimit={isFixed ? undefined : smallest}
            disabled={isFixed}
            step={STEP}
            value={textScale}
            tapToSeek
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={colors.outline}
            thumbTintColor={colors.accent}
            onValueChange={setPreviewed}
            onSlidingComplete={apply}
            style={styles.slider}
          />
        </View>
      </Adjustable>
      {smallest > 1 && (
        <Text variant="detail" tone="muted" style={styles.floor}>
          {intl.formatMessage(m.floor, {percent: Math.round(smallest * 100)})}
        </Text>
      )}
      <View style={[styles.preview, {backgroundColor: colors.sunken}]}>
        <Text variant="caption" tone="muted">
          {intl.formatMessage(m.preview, {percent})}
        </Text>
        <Text style={{fontSize: size * scale, lineHeight: line * scale}}>
          {verdictText(intl, {kind: 'good'}, 0)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: {height: TARGET, ...touchAction('none')},
  floor: {marginBottom: 10},
  preview: {padding: 12, borderRadius: 14},
});
