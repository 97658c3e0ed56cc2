export const foodTestList = {
  title: 'Food tests',
  empty: {
    title: 'Settle a suspect',
    text: 'A diary can only suggest. A test plans about four or eight weeks of days with and without one food, drawn at random, and tells you whether it affects you.',
  },
  add: 'Test a food',
  dates: (from: string, to: string) => `${from} to ${to}`,
  waiting: 'Not begun',
};
