import {
  computeProgress,
  formatOutcome,
  formatProgress,
  judgeProgress,
} from '@/domain/checklists/progress';

test.each([
  [['unset', 'unset'], '0/2', 'NONE', '2 to check'],
  [['OK', 'NA', 'unset'], '2/3', 'NONE', '1 to check'],
  [['NG', 'unset'], '1/2', 'NG', '1 NG'],
  [['OK', 'NG', 'NG'], '3/3', 'NG', '2 NG'],
  [['OK', 'NA'], '2/2', 'OK', 'OK'],
  [['NA', 'NA'], '2/2', 'NONE', 'All NA'],
])(
  '%j is %s, judged %s and labeled "%s"',
  (states, expectedText, expectedJudgment, expectedOutcome) => {
    const progress = computeProgress(states.map(state => ({ state })));

    expect(formatProgress(progress)).toBe(expectedText);
    expect(judgeProgress(progress)).toBe(expectedJudgment);
    expect(formatOutcome(progress)).toBe(expectedOutcome);
  },
);
