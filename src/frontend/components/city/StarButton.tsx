import {useIntl} from 'react-intl';
import {useServices} from '../../contexts/ServicesContext';
import {starActions, useIsStarred} from '../../stores/stars';
import {defineMessages} from '../../wording/defineMessages';
import {Button} from '../Button';
import {IconButton} from '../IconButton';

const m = defineMessages({
  star: {id: 'star.add', defaultMessage: 'Star'},
  unstar: {id: 'star.remove', defaultMessage: 'Unstar'},
});

export function StarButton({
  areaId,
  labelled,
}: {
  areaId: string;
  labelled?: boolean;
}) {
  const intl = useIntl();
  const {clock} = useServices();
  const starred = useIsStarred(areaId);
  const button = {
    icon: starred ? 'star' : 'star-outline',
    label: intl.formatMessage(starred ? m.unstar : m.star),
    onPress: () =>
      starred ? starActions.remove(areaId) : starActions.add(areaId, clock()),
  } as const;
  return labelled ? (
    <Button kind="secondary" {...button} />
  ) : (
    <IconButton tone={starred ? 'accent' : 'text'} {...button} />
  );
}
