const RUN = 3;

/** Different runs of letters may share a code. */
function codeOf(text: string, from: number, length: number): number {
  let code = length;
  for (let at = from; at < from + length; at++) {
    code = (code * 1021 + text.charCodeAt(at)) & 0x3fffffff;
  }
  return code;
}

/**
 * Visits each place where a key stands in the text, looking only where its rarest run of three
 * letters does. One letter is found only at the start of a word.
 */
export function textFinderOf(
  text: string,
  startsWord: (at: number) => boolean,
) {
  const placesByCode = new Map<number, number[]>();
  for (let at = 0; at < text.length - 1; at++) {
    for (let length = startsWord(at) ? 1 : 2; length <= RUN; length++) {
      const code = codeOf(text, at, length);
      const places = placesByCode.get(code);
      if (places) places.push(at);
      else placesByCode.set(code, [at]);
    }
  }

  return (key: string, visit: (at: number) => void) => {
    const length = Math.min(RUN, key.length);
    let rarest: number[] = [];
    let offset = 0;
    for (let at = 0; at + length <= key.length; at++) {
      const places = placesByCode.get(codeOf(key, at, length));
      if (!places) return;
      if (at === 0 || places.length < rarest.length) {
        rarest = places;
        offset = at;
      }
    }
    for (const at of rarest) {
      if (at >= offset && text.startsWith(key, at - offset)) visit(at - offset);
    }
  };
}
