import { addDays, getLegalDay } from '@siegelpost/contract';

const SUNDAY = 0;
const SATURDAY = 6;

function isWeekend(day: string): boolean {
  return [SATURDAY, SUNDAY].includes(new Date(day).getUTCDay());
}

/** Today for 0; otherwise that many working days later, or earlier if negative. */
export function getWorkday(workdayOffset: number): string {
  const step = Math.sign(workdayOffset);
  let day = getLegalDay(Date.now());
  for (let count = 0; count < Math.abs(workdayOffset); count++) {
    do {
      day = addDays(day, step);
    } while (isWeekend(day));
  }
  return day;
}

/** DD.MM.YYYY, as German papers write dates. */
export function formatWorkday(workdayOffset: number): string {
  return getWorkday(workdayOffset).split('-').reverse().join('.');
}

/** The two digits with which file references of the previous year end. */
export const FILING_YEAR = String(new Date().getFullYear() - 1).slice(-2);
