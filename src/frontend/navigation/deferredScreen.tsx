import * as screens from './otherScreens';

/** A phone has every screen at hand. */
export function deferredScreen<Name extends keyof typeof screens>(name: Name) {
  return screens[name];
}
