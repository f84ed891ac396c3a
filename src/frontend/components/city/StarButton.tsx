import {useIntl} from 'react-intl';
import {defineMessages} from '../../../core/wording/defineMessages';
import {useCity} from '../../contexts/CityContext';
import {pauseTaps} from '../../hooks/useTapPause';
import {starActions, useStars, type KeptStar} from '../../stores/stars';
import {showToast} from '../../stores/toast';
import {starName} from '../../wording/starWords';
import {Button} from '../Button';
import {IconButton} from '../IconButton';

const m = defineMessages({
  star: {
    id: 'star.add',
    defaultMessage: 'Star',
    description: 'A verb: the button that adds a place to the Stars tab',
  },
  unstar: {
    id: 'star.remove',
    defaultMessage: 'Unstar',
    description: 'The button that removes a place from the Stars tab',
  },
  removed: {
    id: 'star.removed',
    defaultMessage: 'Unstarred {name}',
    description: 'A toast, beside an Undo button',
  },
  undo: {
    id: 'star.undo',
    defaultMessage: 'Undo',
    description: 'Brings back the star that was just removed',
  },
});

export function StarButton({
  areaId,
  labelled,
}: {
  areaId: string;
  labelled?: boolean;
}) {
  const intl = useIntl();
  const {areasById, now} = useCity();
  const stars = useStars(state => state.stars);
  const star = stars.find(each => each.neighborhoodId === areaId);

  function remove(removed: KeptStar) {
    const position = stars.indexOf(removed);
    if (!starActions.remove(areaId)) return;
    // A second tap must neither star it afresh, without its alerts, nor land on Undo.
    pauseTaps();
    showToast(
      m.removed,
      {name: starName(intl, removed, areasById.get(areaId))},
      {label: m.undo, onPress: () => starActions.restore(removed, position)},
    );
  }

  const button = {
    icon: star ? 'star' : 'star-outline',
    label: intl.formatMessage(star ? m.unstar : m.star),
    onPress: () => (star ? remove(star) : starActions.add(areaId, now)),
  } as const;
  return labelled ? (
    <Button kind="secondary" {...button} />
  ) : (
    <IconButton tone={star ? 'accent' : 'text'} {...button} />
  );
}
