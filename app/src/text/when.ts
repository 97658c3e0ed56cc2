export const whenText = {
  label: 'When',
  now: 'Now',
  quarterHour: '15 min ago',
  hour: '1 h ago',
  other: 'Other',
  otherSpoken: 'Other date and time',
  date: 'Date',
  time: 'Time',
  future: 'That time is in the future. Choose an earlier one.',
};
