import {lstatSync, readFileSync} from 'node:fs';
import {resolve} from 'node:path';
import dotenv from 'dotenv';
import {OperatorError, reasonOf} from './errors';
import {SETTING_NAMES} from './settings';

/** A line that begins with one of our settings, however it is spelled. */
const MEANT_AS_SETTING = new RegExp(
  `^[^\\w#]*(?:export |set |env:)?\\s*(${SETTING_NAMES.join('|')})\\b`,
  'i',
);

/** A setting that went unread would choose another database or source without a word. */
export function parseEnvFile(text: string): Record<string, string> {
  if (text.includes('\0')) throw new Error('it is not saved as UTF-8');
  const values = dotenv.parse(text);
  for (const [index, line] of text.split(/\r\n|\r|\n/).entries()) {
    const name = MEANT_AS_SETTING.exec(line)?.[1]?.toUpperCase();
    if (!name) continue;
    // No value of ours starts with a quote or runs over lines, unless a quote was left open.
    if (values[name] === undefined || /^['"`‘“]|\n/.test(values[name])) {
      throw new Error(`line ${index + 1} is not of the form ${name}=value`);
    }
  }
  return values;
}

/** Adds the settings of `.env`, if there is one, to those that the environment lacks. */
export function loadEnvFile() {
  const path = resolve('.env');
  try {
    if (!lstatSync(path, {throwIfNoEntry: false})) return;
    for (const [name, value] of Object.entries(
      parseEnvFile(readFileSync(path, 'utf8')),
    )) {
      process.env[name] ??= value;
    }
  } catch (error) {
    throw new OperatorError(`Cannot read ${path}: ${reasonOf(error)}.`);
  }
}
