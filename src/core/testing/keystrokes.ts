import {assemble, disassemble} from 'es-hangul';

/** What the field holds after each key: ㅇ, 이, 잍, 이태, 이탱, 이태우, 이태워, 이태원. */
export function keystrokesOf(text: string): string[] {
  const keys = [...disassemble(text)];
  return keys.map((_, last) =>
    keys
      .slice(0, last + 1)
      .join('')
      .replace(/[ㄱ-ㅣ]+/g, run => assemble([...run])),
  );
}
