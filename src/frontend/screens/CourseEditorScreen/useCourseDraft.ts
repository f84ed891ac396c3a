import {useFieldArray, useForm, useWatch} from 'react-hook-form';
import {
  courseProblems,
  type Course,
  type CourseStop,
} from '../../../core/courses';
import {
  HOUR,
  seoulClock,
  seoulDate,
  seoulInstant,
  seoulIso,
} from '../../../core/seoulTime';
import {useCity} from '../../contexts/CityContext';
import {useServices} from '../../contexts/ServicesContext';
import {randomUUID} from '../../platform/randomUuid';
import {courseActions} from '../../stores/courses';

export type CourseForm = {
  name: string;
  date: string;
  time: string;
  stops: CourseStop[];
};

export function useCourseDraft(saved: Course | undefined) {
  const {now} = useCity();
  const {clock} = useServices();
  // The next full hour that leaves time to write the course.
  const firstDeparture = saved
    ? Date.parse(saved.departAt)
    : Math.ceil(now / HOUR + 0.25) * HOUR;
  const {control, formState, setValue} = useForm<CourseForm>({
    defaultValues: {
      name: saved?.name ?? '',
      date: seoulDate(firstDeparture),
      time: seoulClock(firstDeparture),
      stops: saved?.stops ?? [],
    },
  });
  const stopList = useFieldArray({control, name: 'stops'});
  const [name, date, time, stops] = useWatch({
    control,
    name: ['name', 'date', 'time', 'stops'],
  });

  const departAt = seoulInstant(date, time);
  return {
    control,
    stopList,
    departAt,
    /** Each stop as it now stands, under a key that survives reordering. */
    stops: stopList.fields.map(({id, ...added}, index) => ({
      ...added,
      ...stops[index],
      key: id,
    })),
    setStay: (index: number, minutes: number) =>
      setValue(`stops.${index}.stayMinutes`, minutes, {shouldDirty: true}),
    changed: formState.isDirty,
    problems: courseProblems({name, departAt, stops}, now),
    save() {
      const savedAt = seoulIso(clock());
      courseActions.save({
        id: saved?.id ?? randomUUID(),
        name: name.trim(),
        departAt: seoulIso(departAt),
        createdAt: saved?.createdAt ?? savedAt,
        updatedAt: savedAt,
        stops,
      });
    },
  };
}
