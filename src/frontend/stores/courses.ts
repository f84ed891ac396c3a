import {CourseSchema, type Course} from '../../core/courses';
import {createStoredState, listOf} from './createStoredState';

export const useCourses = createStoredState(
  {key: 'courses', migrations: []},
  {
    courses: listOf(CourseSchema),
  },
);

export const courseActions = {
  save: (course: Course) =>
    useCourses.setState(({courses}) => ({
      courses: [...courses.filter(each => each.id !== course.id), course],
    })),
  remove: (id: string) =>
    useCourses.setState(({courses}) => ({
      courses: courses.filter(each => each.id !== id),
    })),
  clear: () => useCourses.setState({courses: []}),
};
