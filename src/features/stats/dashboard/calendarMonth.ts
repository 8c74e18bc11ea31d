import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { convertToDayNumber, convertToLocalDate } from '../dayNumber';

/** The month that is `monthOffset` months from the one that holds the day number `today`. */
export function getCalendarMonth(today: number, monthOffset: number) {
  const date = addMonths(parseISO(convertToLocalDate(today)), monthOffset);
  return {
    firstDay: convertToDayNumber(lightFormat(date, 'yyyy-MM-01')),
    dayCount: getDaysInMonth(date),
  };
}
