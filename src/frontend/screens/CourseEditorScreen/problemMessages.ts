import {defineMessages} from '../../../core/wording/defineMessages';

export const problemMessages = defineMessages({
  nameMissing: {
    id: 'course.nameMissing',
    defaultMessage: 'Give the course a name.',
  },
  nameTooLong: {
    id: 'course.nameTooLong',
    defaultMessage: 'A name can have at most 40 characters.',
  },
  departureMissing: {
    id: 'course.departureMissing',
    defaultMessage: 'Choose a date and a time.',
  },
  departurePast: {
    id: 'course.departurePast',
    defaultMessage: 'The departure can’t be in the past.',
  },
  tooFewStops: {
    id: 'course.tooFewStops',
    defaultMessage: 'A course needs at least 2 stops.',
  },
  repeatedStop: {
    id: 'course.repeatedStop',
    defaultMessage: 'The same place can’t come twice in a row.',
  },
  tooManyStops: {
    id: 'course.tooManyStops',
    defaultMessage: 'A course can have at most 5 stops.',
  },
});
