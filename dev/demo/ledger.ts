import type { Forge } from '../fakes/model/forge';
import { ME } from '../logins';
import { pass } from './checks';
import { rewind } from './clock';
import { edits } from './edits';
import { goFailure } from './logs';

const SPLIT = `
package money

-// Split divides an amount into n equal parts.
+// Split divides an amount into n parts that add up to it.
func Split(total Amount, n int) []Amount {
\tparts := make([]Amount, n)
+\tleft := total.Minor % int64(n)
\tfor i := range parts {
\t\tparts[i] = Amount{Currency: total.Currency, Minor: total.Minor / int64(n)}
+\t\tif int64(i) < left {
+\t\t\tparts[i].Minor++
+\t\t}
\t}
\treturn parts
}
`;

const SPLIT_TEST = `package money

import "testing"

func TestSplitCharge(t *testing.T) {
\tif got := Sum(Split(EUR(100), 3)); got != EUR(100) {
\t\tt.Errorf("parts of 100 add up to %d", got.Minor)
\t}
}

// A refund is a negative amount.
func TestSplitRefund(t *testing.T) {
\tif got := Sum(Split(EUR(-100), 3)); got != EUR(-100) {
\t\tt.Errorf("parts of -100 add up to %d", got.Minor)
\t}
}
`;

export function addLedger(forge: Forge): void {
  rewind(forge, 4, 'hours');
  const protection = { approvals: 1, checks: ['test'] };
  const pull = forge.repo('harbor/ledger', { private: true, access: 'write', protection }).pull({
    number: 918,
    title: 'Stop losing a cent when an invoice is split',
    author: ME,
    branch: 'split-remainder',
    body: 'Splitting €1.00 three ways gave three times 33 cents. The first parts now take the remainder.',
    reviewers: ['heron', 'wren'],
    ...edits({ 'money/split.go': SPLIT }, { 'money/split_test.go': SPLIT_TEST }),
  });
  pass(pull, { vet: 12, build: 47 });
  pull.check('test', {
    state: 'failure',
    seconds: 64,
    log: goFailure,
    annotations: [{ path: 'money/split_test.go', line: 14, message: 'parts of -100 add up to -99' }],
  });
  rewind(forge, 3.2, 'hours');
  pull.review('heron', 'changes_requested', 'Right for charges, but refunds still come out short.', [
    {
      path: 'money/split.go',
      start: { side: 'new', line: 9 },
      line: 11,
      body: '`left` is negative for a refund, so this branch never runs.',
    },
  ]);
}
