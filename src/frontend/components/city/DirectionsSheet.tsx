import {useIntl} from 'react-intl';
import {
  kakaoLinks,
  naverLinks,
  routeThrough,
  type MapLinks,
} from '../../../core/directions';
import type {LatLng} from '../../../core/geometry';
import {defineMessages} from '../../../core/wording/defineMessages';
import {useUserPosition} from '../../hooks/useUserPosition';
import {logFailure} from '../../platform/failureLog';
import {APP_ID, openMapApp, openWebMap} from '../../platform/openMapApp';
import {showToast} from '../../stores/toast';
import {sharedMessages} from '../../wording/sharedMessages';
import {Button} from '../Button';
import {ModalSheet} from '../ModalSheet';

const m = defineMessages({
  naver: {id: 'directions.naver', defaultMessage: 'Naver Map'},
  kakao: {id: 'directions.kakao', defaultMessage: 'Kakao Map'},
  failed: {
    id: 'directions.failed',
    defaultMessage: 'Couldn’t open a map app or a browser.',
  },
  noApp: {id: 'directions.noApp', defaultMessage: 'The map app didn’t open.'},
  website: {
    id: 'directions.website',
    defaultMessage: 'Open its website',
    description: 'A button beside “The map app didn’t open.”',
  },
});

/** A browser may allow a new tab only straight after a tap, so this asks for one. */
function offerWebsite(links: MapLinks) {
  showToast(m.noApp, undefined, {
    label: m.website,
    onPress: () =>
      void openWebMap(links).catch(error => {
        logFailure('Opening a map', error);
        showToast(m.failed);
      }),
  });
}

export function DirectionsSheet({
  stops,
  onClose,
}: {
  /** One place to go to, or a course's stops in order. */
  stops: readonly (LatLng & {nameKo: string})[];
  onClose: () => void;
}) {
  const intl = useIntl();
  const {position} = useUserPosition();
  // Both apps know places by their Korean names.
  const route = routeThrough(
    stops.map(({nameKo, lat, lng}) => ({name: nameKo, lat, lng})),
    position,
  );

  function open(links: MapLinks) {
    onClose();
    openMapApp(links).catch(() => offerWebsite(links));
  }

  return (
    <ModalSheet
      title={intl.formatMessage(sharedMessages.directions)}
      onClose={onClose}>
      <Button
        kind="muted"
        label={intl.formatMessage(m.naver)}
        onPress={() => open(naverLinks(route, APP_ID))}
      />
      <Button
        kind="muted"
        label={intl.formatMessage(m.kakao)}
        onPress={() => open(kakaoLinks(route))}
      />
    </ModalSheet>
  );
}
