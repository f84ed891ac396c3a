import Slider from '@react-native-community/slider';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Adjustable} from '../../components/Adjustable';
import {Heading, Text, TEXT_VARIANTS} from '../../components/Text';
import {useTheme} from '../../contexts/ThemeContext';
import {settingsActions} from '../../stores/settings';
import {verdictText} from '../../wording/crowdWords';
import {defineMessages} from '../../wording/defineMessages';
import {MAX_TEXT_SCALE, TARGET} from '../../lib/theme';
import {touchAction} from '../../platform/touchAction';

const m = defineMessages({
  title: {id: 'settings.textSize', defaultMessage: 'Text size'},
  preview: {
    id: 'settings.textPreview',
    defaultMessage: 'Preview at {percent}%',
  },
});

const STEP = 0.25;

/** Previews while the thumb is held and applies on release, so the page does not move under the finger. */
export function TextSize() {
  const intl = useIntl();
  const {colors, textScale} = useTheme();
  const [previewed, setPreviewed] = useState<number | null>(null);
  const scale = previewed ?? textScale;
  const percent = Math.round(scale * 100);
  const {size, line} = TEXT_VARIANTS.body;
  const title = intl.formatMessage(m.title);

  function apply(chosen: number) {
    settingsActions.change({textScale: chosen});
    setPreviewed(null);
  }

  return (
    <View>
      <Heading>{title}</Heading>
      <Adjustable
        label={title}
        value={Math.round((scale - 1) / STEP)}
        last={(MAX_TEXT_SCALE - 1) / STEP}
        pageStep={2}
        valueText={`${percent}%`}
        onChange={steps => apply(1 + steps * STEP)}>
        <View aria-hidden>
          <Slider
            minimumValue={1}
            maximumValue={MAX_TEXT_SCALE}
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
  preview: {padding: 12, borderRadius: 14},
});
