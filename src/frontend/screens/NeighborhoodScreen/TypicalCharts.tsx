import type {Verdict} from '../../../core/verdict';
import type {Area} from '../../lib/area';
import {TrendSection} from './TrendSection';
import {WeekSection} from './WeekSection';

type Props = {area: Area; verdict: Verdict; width: number};

export function TypicalCharts({area, verdict, width}: Props) {
  return (
    <>
      <TrendSection areaId={area.id} verdict={verdict} width={width} />
      <WeekSection area={area} width={width} />
    </>
  );
}
