import moment from 'moment';

export const daysAfter = (date, days) =>
  moment.utc(date).add(days, 'days').toDate();

export const isoDay = date => date.toISOString().slice(0, 10);
