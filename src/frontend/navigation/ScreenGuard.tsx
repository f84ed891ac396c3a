import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {useIntl} from 'react-intl';
import {defineMessages} from '../../core/wording/defineMessages';
import {Page} from '../components/Page';
import {PageMessage} from '../components/PageMessage';
import {useMapView} from '../stores/mapView';
import {sharedMessages} from '../wording/sharedMessages';

const m = defineMessages({
  broke: {
    id: 'error.screen',
    defaultMessage:
      'Something went wrong on this screen. Your stars and courses are safe.',
  },
});

/** A screen that throws offers a way back, and takes nothing else down with it. */
export function ScreenGuard({children}: {children: ReactNode}) {
  return <ErrorBoundary FallbackComponent={Broken}>{children}</ErrorBoundary>;
}

function Broken({resetErrorBoundary}: FallbackProps) {
  const intl = useIntl();
  const navigation = useNavigation();

  function startOver() {
    useMapView.setState(useMapView.getInitialState());
    (navigation.getParent() ?? navigation).reset({routes: [{name: 'Home'}]});
    resetErrorBoundary();
  }

  return (
    <Page>
      <PageMessage
        icon="alert-circle-outline"
        text={intl.formatMessage(m.broke)}
        action={{
          label: intl.formatMessage(sharedMessages.openMap),
          onPress: startOver,
        }}
      />
    </Page>
  );
}
