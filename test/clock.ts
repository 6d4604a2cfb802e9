import dayjs from 'dayjs';

/** Sets the device clock to a local time and stops it there. Timers keep running. */
export function setClock(time: string | number) {
  jest.spyOn(Date, 'now').mockReturnValue(dayjs(time).valueOf());
}

export function shiftClock(amount: number, unit: dayjs.ManipulateType) {
  setClock(dayjs(Date.now()).add(amount, unit).valueOf());
}

export function toLocalTimestamp(time: string): string {
  return dayjs(time).toISOString();
}
