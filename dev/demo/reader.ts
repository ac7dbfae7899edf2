import type { Forge } from '../fakes/model/forge';
import type { FakeRepo } from '../fakes/model/repo';
import { ME } from '../logins';
import { pass } from './checks';
import { rewind } from './clock';
import { cycle, edits, times } from './edits';
import { cargoFailure } from './logs';

const POSITION = `
use serde::{Deserialize, Serialize};
+use std::time::SystemTime;

/// Where a reader left off in a book.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
pub struct Position {
    pub chapter: u32,
-    pub page: u32,
+    /// Characters from the chapter's start, since pages differ between screens.
+    pub offset: usize,
+    pub saved_at: SystemTime,
}
+
+impl Position {
+    /// Chooses between the positions of two devices.
+    pub fn merge(self, other: Position) -> Position {
+        if other.saved_at > self.saved_at { other } else { self }
+    }
+}
`;

const MIGRATION = `ALTER TABLE positions ADD COLUMN char_offset INTEGER NOT NULL DEFAULT 0;
ALTER TABLE positions ADD COLUMN saved_at TIMESTAMP;

CREATE INDEX positions_by_book ON positions (book_id, saved_at DESC);
`;

const hyphenation = (body: string) => `
use crate::book::Book;
use crate::patterns::{self, Patterns};

pub fn patterns_for(book: &Book) -> &'static Patterns {
${body}
}
`;

const BY_LANGUAGE = `-    &patterns::ENGLISH
+    let language = book.language();
+    match language {
+        "de" => &patterns::GERMAN,
+        "fr" => &patterns::FRENCH,
+        _ => &patterns::ENGLISH,
+    }`;

const DEBATE = [
  ['dunlin', 'What happens when I read on two devices while both are offline?'],
  ['avocet', 'The later save wins once they sync. I tried "furthest wins" first, but it breaks re-reading.'],
  ['dunlin', '> it breaks re-reading\n\nAnd looking something up in the index. Agreed.'],
  ['knot', 'My e-ink reader loses its clock when the battery runs out, and wakes up in 1970 :sweat_smile:'],
  [
    'avocet',
    'Then it would always lose. We could count saves instead:\n\n```rust\npub struct Version {\n    device: DeviceId,\n    counter: u64,\n}\n```',
  ],
  [
    'knot',
    '| Rule | Re-reading | Wrong clock |\n|---|---|---|\n| Furthest | breaks | fine |\n| Latest | fine | breaks |\n| Counter | fine | fine |',
  ],
  ['avocet', 'Test builds are up. Please say which devices you tried.'],
] as const;

const TESTERS = ['dunlin', 'knot', 'curlew', 'godwit', 'stint'];
const DEVICES = [
  'my phone',
  'a tablet',
  'the desktop app',
  'an e-ink reader',
  'the web reader',
  'an old laptop',
  'a spare phone',
];
const OUTCOMES = [
  'It opened on the same sentence.',
  'One paragraph early, which I can live with.',
  'Right place, even with a much larger font.',
  'It took a few seconds to jump, but it got there.',
  'Fine in a novel; a comic starts its chapter again.',
  'No trouble after a night in flight mode.',
];

function addPositionSync(repo: FakeRepo): void {
  rewind(repo.forge, 3, 'days');
  const pull = repo.pull({
    number: 1204,
    title: 'Keep reading position across devices',
    author: 'avocet',
    branch: 'sync-position',
    fork: true,
    body: '## What changes\n\nA position is now a character offset with a time, so it means the same on every screen.\n\n- [x] Migration\n- [x] Merge rule\n- [ ] Fixed-layout books',
    ...edits({ 'src/sync/position.rs': POSITION }, { 'store/migrations/0014_positions.sql': MIGRATION }),
  });
  const reports = times(42, (n) => {
    const report = `From ${cycle(DEVICES, n)} to ${cycle(DEVICES, n + 3)}: ${cycle(OUTCOMES, n)}`;
    return [cycle(TESTERS, n), report] as const;
  });
  for (const [index, [author, body]] of [...DEBATE, ...reports].entries()) {
    rewind(repo.forge, 70 - index * 0.8, 'hours');
    pull.comment(author, body);
  }
  rewind(repo.forge, 29, 'hours');
  pull.review(
    ME,
    'changes_requested',
    'The reports look good. I would still like the wrong clock handled first.',
    [{ path: 'src/sync/position.rs', line: 16, body: 'A device whose clock runs ahead wins for ever here.' }],
  );
  rewind(repo.forge, 26, 'hours');
  pull.comment(
    'avocet',
    'The server stamps each save on arrival, so a device clock never counts. Another look?',
  );
  pull.request(ME);
  pass(pull, { clippy: 88, format: 6 });
  pull.check('test', { state: 'running' });
}

function addConflict(repo: FakeRepo): void {
  const path = 'src/layout/hyphenate.rs';
  rewind(repo.forge, 8, 'days');
  const pull = repo.pull({
    number: 1187,
    title: "Hyphenate in the book's own language",
    author: ME,
    branch: 'hyphenation',
    body: 'German books were broken up by English rules.',
    reviewers: ['avocet'],
    ...edits({ [path]: hyphenation(BY_LANGUAGE) }),
  });
  pull.check('test', { state: 'failure', seconds: 51, log: cargoFailure });
  pull.status('ci/woodpecker/pr/package', {
    state: 'failure',
    summary: 'Pipeline failed',
    url: 'https://ci.example/repos/12/pipeline/3310',
  });
  rewind(repo.forge, 7, 'days');
  repo.commit(edits({ [path]: hyphenation('    patterns::cached(book.locale())') }).files, 'Cache patterns');
  pull.comment('avocet', 'Sorry, the pattern cache landed first and touches the same function.');
}

export function addReader(forge: Forge): void {
  const repo = forge.repo('tidepool/reader', { access: 'write' });
  addConflict(repo);
  addPositionSync(repo);
}
