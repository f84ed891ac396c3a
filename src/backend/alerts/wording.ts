import type {Reading} from '../../core/freshness';
import type {Level} from '../../core/levels';
import {hourLabel, inSeoul, seoulClock, seoulDate} from '../../core/seoulTime';
import type {Neighborhood} from '../../core/wire/areas';
import type {Language} from '../../core/wire/device';
import type {Source} from '../../core/wire/status';
import {CITY_WORDS} from '../providers/fields';

const ENGLISH = {
  sources: {sample: 'Sample data', recording: 'Replay of recorded data'},
  nameOf: (area: Neighborhood) => area.name,
  level: (level: Level): string => level,
  quietTitle: (name: string) => `${name} is now quiet`,
  calmerTitle: (name: string) => `${name} has calmed down`,
  quietBody: (level: string, clock: string) =>
    `It was busy, and is now ${level} (measured at ${clock}).`,
  warningTitle: (name: string) => `${name} usually gets busy soon`,
  warningBody: (level: string, usual: string, clock: string) =>
    `It is ${level} now, and usually ${usual} at ${clock}.`,
  briefingTitle: 'Your briefing',
  noData: 'no data',
  dayFormat: 'MMM d',
  lastSeen: (level: string, when: string) => `last seen ${level} at ${when}`,
  quietestHour: (clock: string) => `usually quietest at ${clock}`,
};

const KOREAN: typeof ENGLISH = {
  sources: {sample: '샘플 데이터', recording: '기록 데이터 재생'},
  nameOf: area => area.nameKo,
  level: level => CITY_WORDS[level],
  quietTitle: name => `${name}, 지금 한산해요`,
  calmerTitle: name => `${name}, 혼잡이 풀렸어요`,
  quietBody: (level, clock) => `지금은 ‘${level}’ 단계예요 (${clock} 측정).`,
  warningTitle: name => `${name}, 평소 곧 붐비는 시간이에요`,
  warningBody: (level, usual, clock) =>
    `지금은 ‘${level}’, 평소 ${clock}에는 ‘${usual}’ 단계예요.`,
  briefingTitle: '오늘의 브리핑',
  noData: '데이터 없음',
  dayFormat: 'M월 d일',
  lastSeen: (level, when) => `${when} 기준 ${level}`,
  quietestHour: clock => `평소 ${clock}에 가장 한산`,
};

export type Wording = ReturnType<typeof wordingFor>;

/** What the alerts say. Titles are labelled unless the data is live. */
export function wordingFor(language: Language, source: Source, now: number) {
  const words = language === 'ko' ? KOREAN : ENGLISH;
  const labelled = (title: string) =>
    source === 'live' ? title : `${title} · ${words.sources[source]}`;

  function levelNow(reading: Reading | undefined) {
    if (!reading) return words.noData;
    const {level, stale, observedAt} = reading;
    if (!stale) return words.level(level);
    const isToday = seoulDate(observedAt) === seoulDate(now);
    const format = isToday ? 'HH:mm' : `${words.dayFormat} HH:mm`;
    return words.lastSeen(
      words.level(level),
      inSeoul(observedAt).toFormat(format),
    );
  }

  return {
    quiet(area: Neighborhood, {level, observedAt}: Reading) {
      const title = level === 'quiet' ? words.quietTitle : words.calmerTitle;
      return {
        title: labelled(title(words.nameOf(area))),
        body: words.quietBody(words.level(level), seoulClock(observedAt)),
      };
    },
    warning: (area: Neighborhood, live: Level, usual: Level, hour: number) => ({
      title: labelled(words.warningTitle(words.nameOf(area))),
      body: words.warningBody(
        words.level(live),
        words.level(usual),
        hourLabel(hour),
      ),
    }),
    briefingTitle: labelled(words.briefingTitle),
    briefingLine(
      area: Neighborhood,
      reading: Reading | undefined,
      quietestHour: number | null,
    ) {
      const line = `${words.nameOf(area)}: ${levelNow(reading)}`;
      return quietestHour === null
        ? line
        : `${line} · ${words.quietestHour(hourLabel(quietestHour))}`;
    },
  };
}
