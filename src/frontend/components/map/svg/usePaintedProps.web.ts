import {useCallback} from 'react';
import type {AreaPaint, Paints} from '../paints';
import type {Look} from './looks';

/** Writes each new paint straight to the element, with no render. */
export function usePaintedProps(paints: Paints, areaId: string, look: Look) {
  const ref = useCallback(
    (element: SVGElement) => {
      let shown: AreaPaint | undefined;
      function repaint() {
        const paint = paints.of(areaId);
        if (paint === shown) return;
        const ms = shown ? paints.fadeMs() : 0;
        shown = paint;
        element.style.transition = ms
          ? `fill ${ms}ms, stroke ${ms}ms, r ${ms}ms`
          : '';
        for (const [name, value] of Object.entries(look(paint)))
          element.setAttribute(name, String(value));
      }
      repaint();
      return paints.subscribe(repaint);
    },
    [paints, areaId, look],
  );
  return {ref};
}
