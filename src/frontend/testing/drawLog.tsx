import {useEffect} from 'react';

/** The test ids of the areas' shapes and dots, as they render and mount. */
export const drawLog = {rendered: [], mounted: []};

export function logged(Drawn) {
  return function Logged(props) {
    const id = /^(area|dot)-POI/.test(props.testID) ? props.testID : null;
    if (id) drawLog.rendered.push(id);
    useEffect(() => void (id && drawLog.mounted.push(id)), [id]);
    return <Drawn {...props} />;
  };
}
