import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {LEVELS, type Level} from '../../../core/levels';
import {withinReportRange} from '../../../core/reportRange';
import {defineMessages} from '../../../core/wording/defineMessages';
import {levelWord} from '../../../core/wording/levelWords';
import {Button} from '../../components/Button';
import {LevelLabel} from '../../components/LevelLabel';
import {ModalSheet} from '../../components/ModalSheet';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useTheme} from '../../contexts/ThemeContext';
import {useSendReport} from '../../hooks/useReporting';
import {useUserPosition} from '../../hooks/useUserPosition';
import type {Area} from '../../lib/area';
import {shortNameOf} from '../../wording/placeNames';
import {sharedMessages} from '../../wording/sharedMessages';

const m = defineMessages({
  title: {id: 'report.title', defaultMessage: 'How crowded is it now?'},
  confirm: {
    id: 'report.confirm',
    defaultMessage:
      'Your phone can’t confirm that you’re within 1 km of {name}. Send “{level}” only if you’re there.',
  },
  here: {
    id: 'report.here',
    defaultMessage: "I'm here",
    description:
      'The button that confirms that the user is at the place they report',
  },
});

export function ReportSheet({
  area,
  onClose,
}: {
  area: Area;
  onClose: () => void;
}) {
  const intl = useIntl();
  const {colors} = useTheme();
  const {position} = useUserPosition();
  const sendReport = useSendReport();
  const [unconfirmed, setUnconfirmed] = useState<Level | null>(null);

  function send(level: Level) {
    onClose();
    void sendReport(area, level);
  }

  function choose(level: Level) {
    if (position && withinReportRange(position, area.polygon)) send(level);
    else setUnconfirmed(level);
  }

  return (
    <ModalSheet
      contentKey={unconfirmed}
      title={intl.formatMessage(m.title)}
      onClose={onClose}>
      {unconfirmed ? (
        <>
          <Text role="alert">
            {intl.formatMessage(m.confirm, {
              name: shortNameOf(intl, area),
              level: levelWord(intl, unconfirmed),
            })}
          </Text>
          <Button
            label={intl.formatMessage(m.here)}
            onPress={() => send(unconfirmed)}
          />
          <Button
            kind="muted"
            label={intl.formatMessage(sharedMessages.cancel)}
            onPress={onClose}
          />
        </>
      ) : (
        LEVELS.map(level => (
          <Touchable
            key={level}
            onPress={() => choose(level)}
            style={[styles.level, {backgroundColor: colors.sunken}]}>
            <LevelLabel strong level={level} text={levelWord(intl, level)} />
          </Touchable>
        ))
      )}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  level: {paddingHorizontal: 20, paddingVertical: 6, borderRadius: 24},
});
