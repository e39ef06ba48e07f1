import { calculateGoalPlan } from '../lib/goal-plan';

const TODAY = '2027-01-15';

it.each([
  ['whole months', 20_000, '2027-09-15', { kind: 'monthly', monthlyCents: 10_000 }],
  ['a partial last month', 20_000, '2027-09-14', { kind: 'monthly', monthlyCents: 11_429 }],
  ['a date in another year', 40_000, '2028-01-20', { kind: 'monthly', monthlyCents: 5_000 }],
  ['less than two months', 20_000, '2027-03-01', { kind: 'lastMonth', remainingCents: 80_000 }],
  ['today', 20_000, TODAY, { kind: 'lastMonth' }],
  ['a past date', 20_000, '2027-01-14', { kind: 'overdue' }],
  ['no date', 20_000, null, { kind: 'undated', remainingCents: 80_000 }],
  ['exactly the goal', 100_000, '2027-01-14', { kind: 'reached' }],
])('plans a goal of R$ 1.000 with %s', (_description, balanceCents, goalDate, expectedPlan) => {
  expect(calculateGoalPlan({ balanceCents, goalCents: 100_000, goalDate }, TODAY)).toMatchObject(expectedPlan);
});
