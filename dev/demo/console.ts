import type { Forge } from '../fakes/model/forge';
import type { FakeRepo } from '../fakes/model/repo';
import { ME } from '../logins';
import { pass } from './checks';
import { rewind } from './clock';
import { edits } from './edits';
import { drawPng, type Rgb } from './png';

const DIALOG = `
-import { useEffect, useRef } from 'react';
+import { useRef } from 'react';
import { Dialog } from '../ui/Dialog';
+import { useFocusTrap } from '../ui/useFocusTrap';
import { CardForm } from './CardForm';

export function BillingDialog({ open, onClose }: BillingDialogProps) {
  const panel = useRef<HTMLDivElement>(null);
-  useEffect(() => panel.current?.focus(), []);
+  // The card form lives in an iframe that mounts late, so the trap has to look for focusable elements again on every Tab rather than once on opening.
+  useFocusTrap(panel, { active: open, rescan: true, onEscape: onClose });

  return (
-    <Dialog ref={panel} open={open}>
+    <Dialog ref={panel} open={open} aria-modal>
      <h2>Payment method</h2>
      <CardForm onDone={onClose} />
    </Dialog>
  );
}
`;

const HEADER_STYLES = `
.header {
  display: flex;
  align-items: center;
-  gap: 8px;
+  gap: 12px;
}

.header .logo {
-  width: 24px;
+  width: 32px;
+  border-radius: 6px;
}
`;

const BRAND_NOTES = '# Brand\n\nUse the logo on a plain ground, with half its width clear on every side.\n';

const sunOverSea = (sky: Rgb, sun: Rgb, sea: Rgb, swell: number) =>
  drawPng(192, (x, y) => {
    if (y > 0.62 + swell * Math.sin(x * 19)) return sea;
    return Math.hypot(x - 0.5, y - 0.52) < 0.26 ? sun : sky;
  });

function addFocusFix(repo: FakeRepo): void {
  rewind(repo.forge, 2.3, 'days');
  const pull = repo.pull({
    number: 2291,
    title: 'Fix focus trap in the billing dialog',
    author: 'plover',
    branch: 'billing-focus',
    body: 'Pressing <kbd>Tab</kbd> on the last field moved focus to the page behind the dialog.\n\n1. Open **Billing**\n2. Choose *Change card*\n3. Tab past the security code',
    ...edits({ 'src/billing/BillingDialog.tsx': DIALOG }),
  });
  pass(pull, { build: 143, test: 201, accessibility: 58 });
  rewind(repo.forge, 2.1, 'days');
  pull.review(ME, 'approved', 'Tried it with a screen reader. Focus stays put.');
  pull.comment('plover', `@${ME} could you check it in Safari too before I merge?`);
  pull.request(ME);
}

/** Approved and green, but behind a main branch that demands it be up to date. */
function addNewLogo(repo: FakeRepo): void {
  rewind(repo.forge, 3, 'days');
  const logo = sunOverSea([253, 238, 220], [240, 110, 70], [36, 80, 143], 0.025);
  const { before, files } = edits({ 'src/ui/header.css': HEADER_STYLES });
  const oldLogo = sunOverSea([232, 232, 232], [150, 150, 150], [70, 70, 70], 0);
  const pull = repo.pull({
    number: 2286,
    title: 'Use the new logo in the header',
    author: ME,
    branch: 'new-logo',
    body: `The mark from the brand refresh, a little larger.\n\n![The new logo](${repo.forge.attach(logo)})`,
    reviewers: ['plover'],
    before: { ...before, 'public/logo.png': oldLogo, 'BRAND.md': BRAND_NOTES },
    files: { ...files, 'public/logo.png': logo, 'BRAND.md': null, 'docs/brand.md': BRAND_NOTES },
  });
  pass(pull, { build: 139, test: 195 });
  rewind(repo.forge, 20, 'hours');
  pull.review('plover', 'approved', 'Much friendlier :tada:');
}

export function addConsole(forge: Forge): void {
  const repo = forge.repo('harbor/console', {
    private: true,
    access: 'write',
    methods: ['squash', 'rebase'],
    protection: { approvals: 1, upToDate: true },
  });
  addNewLogo(repo);
  addFocusFix(repo);
}
