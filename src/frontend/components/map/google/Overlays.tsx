import type {MapRendererProps} from '../MapRenderer';
import {AreaDot, AreaHatching, AreaPolygons} from './AreaOverlays';
import {Circles, Dimming, Raised} from './MarkOverlays';
import {NameMarkers} from './NameMarkers';

export function Overlays({
  scene,
  onTap,
}: Pick<MapRendererProps, 'scene' | 'onTap'>) {
  const {areas, paints, selected} = scene;
  const {metresPerDp} = scene.frame;
  return (
    <>
      {areas.map(area => (
        <AreaPolygons key={area.id} area={area} paints={paints} />
      ))}
      {areas.map(area => (
        <AreaDot
          key={area.id}
          area={area}
          paints={paints}
          shown={scene.dottedIds.has(area.id)}
          metresPerDp={metresPerDp}
        />
      ))}
      {areas.map(area => (
        <AreaHatching key={area.id} area={area} paints={paints} />
      ))}
      {selected && scene.spotlit && (
        <Dimming key={`dim ${selected.id}`} area={selected} />
      )}
      {selected && (
        <Raised
          key={selected.id}
          area={selected}
          paints={paints}
          filled={areas.includes(selected)}
        />
      )}
      <Circles circles={scene.circles} metresPerDp={metresPerDp} />
      <NameMarkers scene={scene} onTap={onTap} />
    </>
  );
}
