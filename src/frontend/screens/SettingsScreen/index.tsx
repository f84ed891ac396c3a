import * as Linking from 'expo-linking';
import {useIntl} from 'react-intl';
import {ScrollView, StyleSheet, View} from 'react-native';
import {defineMessages} from '../../../core/wording/defineMessages';
import {Button} from '../../components/Button';
import {ChoiceGroup} from '../../components/ChoiceGroup';
import {Page} from '../../components/Page';
import {Heading, Text} from '../../components/Text';
import {usePushPermission} from '../../hooks/usePushPermission';
import {MARGIN} from '../../lib/theme';
import {logFailureOf} from '../../platform/failureLog';
import {PRIVACY_LINK} from '../../platform/links';
import {
  LANGUAGE_CHOICES,
  settingsActions,
  THEME_CHOICES,
  useSettings,
} from '../../stores/settings';
import {tabMessages} from '../../wording/sharedMessages';
import {DeleteMyData, PendingDeletion} from './DeleteMyData';
import {TextSize} from './TextSize';

const m = defineMessages({
  theme: {id: 'settings.theme', defaultMessage: 'Theme'},
  language: {id: 'settings.language', defaultMessage: 'Language'},
  system: {
    id: 'settings.system',
    defaultMessage: 'System',
    description: 'A choice of theme or language: follow the device’s',
  },
  light: {
    id: 'settings.light',
    defaultMessage: 'Light',
    description: 'A theme',
  },
  dark: {id: 'settings.dark', defaultMessage: 'Dark', description: 'A theme'},
  notifications: {
    id: 'settings.notifications',
    defaultMessage: 'Notifications',
  },
  granted: {
    id: 'settings.granted',
    defaultMessage: 'Allowed',
    description: 'The state of the permission to notify',
  },
  denied: {id: 'settings.denied', defaultMessage: 'Not allowed'},
  undetermined: {
    id: 'settings.undetermined',
    defaultMessage: 'Not asked yet',
    description: 'The app has not yet asked for permission to notify',
  },
  privacy: {id: 'settings.privacy', defaultMessage: 'Privacy policy'},
  credits: {id: 'settings.credits', defaultMessage: 'Data credits'},
  creditsText: {
    id: 'settings.creditsText',
    defaultMessage:
      'Crowd levels, boundaries and the population grid: 서울특별시 (Seoul Metropolitan Government), under KOGL Type 1. Forecasts and tourist sites: 한국관광공사 (Korea Tourism Organization). District and region centres: Statistics Korea. Typical levels are this app’s own records.',
  },
});

// Each language goes by its own name, so that it can be found from the other.
const LANGUAGE_NAMES = {en: 'English', ko: '한국어'};

export function SettingsScreen() {
  const intl = useIntl();
  const theme = useSettings(settings => settings.theme);
  const language = useSettings(settings => settings.language);
  const {permission, remedy} = usePushPermission();

  return (
    <Page title={intl.formatMessage(tabMessages.Settings)}>
      <ScrollView contentContainerStyle={styles.sections}>
        <TextSize />
        <ChoiceGroup
          label={intl.formatMessage(m.theme)}
          choices={THEME_CHOICES.map(value => ({
            value,
            label: intl.formatMessage(m[value]),
          }))}
          chosen={theme}
          onChoose={chosen => settingsActions.change({theme: chosen})}
        />
        <ChoiceGroup
          label={intl.formatMessage(m.language)}
          choices={LANGUAGE_CHOICES.map(value => ({
            value,
            label:
              value === 'system'
                ? intl.formatMessage(m.system)
                : LANGUAGE_NAMES[value],
          }))}
          chosen={language}
          onChoose={chosen => settingsActions.change({language: chosen})}
        />
        <View style={styles.notifications}>
          <View>
            <Heading>{intl.formatMessage(m.notifications)}</Heading>
            <Text tone="muted">
              {permission && intl.formatMessage(m[permission])}
            </Text>
          </View>
          <Button kind="secondary" {...remedy} />
        </View>
        <View style={styles.credits}>
          <Heading>{intl.formatMessage(m.credits)}</Heading>
          <Text variant="detail" tone="muted">
            {intl.formatMessage(m.creditsText)}
          </Text>
        </View>
        <View style={styles.ownData}>
          <Button
            kind="secondary"
            role="link"
            label={intl.formatMessage(m.privacy)}
            onPress={() =>
              Linking.openURL(PRIVACY_LINK).catch(
                logFailureOf('Opening the privacy policy'),
              )
            }
          />
          <DeleteMyData />
        </View>
      </ScrollView>
      <PendingDeletion />
    </Page>
  );
}

const styles = StyleSheet.create({
  sections: {
    gap: 20,
    paddingHorizontal: MARGIN,
    paddingTop: 4,
    paddingBottom: MARGIN,
  },
  notifications: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  credits: {gap: 4},
  ownData: {gap: 10},
});
