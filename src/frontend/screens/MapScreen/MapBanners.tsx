import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {defineMessages} from '../../../core/wording/defineMessages';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useCity} from '../../contexts/CityContext';
import {useTheme} from '../../contexts/ThemeContext';
import {useFeedWarning} from '../../hooks/useFeedWarning';
import {useUserPosition} from '../../hooks/useUserPosition';
import {FLOATING_SHADOW} from '../../lib/theme';
import {settingsActions, useSettings} from '../../stores/settings';
import {sharedMessages} from '../../wording/sharedMessages';
import {useGoToUser} from './useGoToUser';
import {usePositionInSeoul} from './usePositionInSeoul';
import {WhereYouAre} from './WhereYouAre';

const m = defineMessages({
  enableLocation: {id: 'map.enableLocation', defaultMessage: 'Enable location'},
});

/** The feed's warning comes first: where room is short, what is about the user’s position waits. */
export function MapBanners({
  short,
  cardOpen,
}: {
  short: boolean;
  cardOpen: boolean;
}) {
  const {colors} = useTheme();
  const {areas} = useCity();
  const warning = useFeedWarning();
  const {denied} = useUserPosition();
  const dismissed = useSettings(settings => settings.locationBannerDismissed);
  const position = usePositionInSeoul();
  const hasRoom = !cardOpen && !(short && warning);
  if (areas.length === 0) return null;

  return (
    <View style={styles.banners}>
      {warning && (
        <Text
          role="status"
          variant="tag"
          tone="onNotice"
          maxScale={1.5}
          testID="feed-banner"
          style={[styles.warning, {backgroundColor: colors.notice}]}>
          {warning}
        </Text>
      )}
      {hasRoom && denied && !dismissed && <LocationOffer />}
      {hasRoom && position && <WhereYouAre position={position} />}
    </View>
  );
}

function LocationOffer() {
  const intl = useIntl();
  const {colors} = useTheme();
  const goToUser = useGoToUser();
  return (
    <View style={[styles.offer, {backgroundColor: colors.surface}]}>
      <Touchable onPress={goToUser} style={styles.enable}>
        <Icon name="navigate" tone="accent" size={16} />
        <Text
          variant="label"
          tone="accent"
          maxScale={1.5}
          style={styles.shrinking}>
          {intl.formatMessage(m.enableLocation)}
        </Text>
      </Touchable>
      <IconButton
        icon="close"
        tone="muted"
        label={intl.formatMessage(sharedMessages.close)}
        onPress={() => settingsActions.note({locationBannerDismissed: true})}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banners: {
    alignItems: 'center',
    paddingHorizontal: 8,
    pointerEvents: 'box-none',
  },
  warning: {
    marginTop: 6,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: 15,
    textAlign: 'center',
  },
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    marginTop: 6,
    borderRadius: 24,
    boxShadow: FLOATING_SHADOW,
  },
  enable: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
    paddingLeft: 14,
  },
  shrinking: {flexShrink: 1},
});
