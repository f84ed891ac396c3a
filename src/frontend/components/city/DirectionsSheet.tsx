import {useIntl} from 'react-intl';
import type {CourseStop} from '../../../core/courses';
import {
  kakaoMapLink,
  kakaoWebLink,
  naverMapLink,
} from '../../../core/directions';
import {Button} from '../Button';
import {ModalSheet} from '../ModalSheet';
import {showToast} from '../../stores/toast';
import {defineMessages} from '../../wording/defineMessages';
import {sharedMessages} from '../../wording/sharedMessages';
import {APP_ID, openMapApp} from '../../platform/openMapApp';

const m = defineMessages({
  naver: {id: 'directions.naver', defaultMessage: 'Naver Map'},
  kakao: {id: 'directions.kakao', defaultMessage: 'Kakao Map'},
  failed: {
    id: 'directions.failed',
    defaultMessage: 'Couldn’t open a map app or a browser.',
  },
});

export function DirectionsSheet({
  stops,
  onClose,
}: {
  stops: readonly CourseStop[];
  onClose: () => void;
}) {
  const intl = useIntl();
  // Both apps know places by their Korean names.
  const route = stops.map(({nameKo, lat, lng}) => ({name: nameKo, lat, lng}));

  function open(appLink: string) {
    onClose();
    openMapApp(appLink, kakaoWebLink(route)).catch(() => showToast(m.failed));
  }

  return (
    <ModalSheet
      title={intl.formatMessage(sharedMessages.directions)}
      onClose={onClose}>
      <Button
        kind="muted"
        label={intl.formatMessage(m.naver)}
        onPress={() => open(naverMapLink(route, APP_ID))}
      />
      <Button
        kind="muted"
        label={intl.formatMessage(m.kakao)}
        onPress={() => open(kakaoMapLink(route))}
      />
    </ModalSheet>
  );
}
