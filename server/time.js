import moment from 'moment';

export const daysAfter = (date, days) =>
  moment.utc(date).add(days, 'days').toDate();

export const isoDay = date => moment.utc(date).format('YYYY-MM-DD');
