import { button, radio, row, sheet, shown, textbox } from '../support/find';
import type { Guide } from './guide';

const RETRY = 'Retry webhook delivery with exponential backoff';
const ZONES = 'Move internal zones to the new resolver';

async function firstRun({ app, page, t, stop, tap, back, visitSheet }: Guide) {
  await app.launch();
  await stop('welcome');
  await tap(t('hosts.add'));
  await radio(page, t('hosts.kinds.gitea')).tap();
  await tap(t('common.save'));
  await stop('host-invalid', shown(page, t('hosts.addressMissing')));
  await textbox(page, t('hosts.baseUrl')).fill('http://git.example.org');
  await page.getByLabel(t('hosts.token')).fill('never-sent');
  await visitSheet('host-plain-http', t('common.test'));
  await back();
  await stop('host-discard', sheet(page));
  await tap(t('hosts.discard'));
  await tap(t('inbox.welcome.browse'));
  await stop('browse-empty', shown(page, t('browse.intro')));
  await app.restart({ path: '/pr/cut-off' });
  await stop('link-broken', shown(page, t('links.broken')));
}

async function tabs({ app, page, t, stop, tap, back, openTab, visitSheet, launchDemo }: Guide) {
  const { github, codeberg } = await launchDemo();
  await stop('inbox', row(page, RETRY).getByText(t('pull.newCommits')));
  await openTab(t('inbox.queue.mine'));
  await stop('inbox-mine', shown(page, t('merge.changesRequestedBy', { names: 'heron' })));
  await tap(t('inbox.search'));
  await textbox(page, t('inbox.search')).fill('zeppelin');
  await stop('inbox-no-match', shown(page, t('inbox.empty.noMatch')));
  await tap(t('common.cancel'));

  await openTab(t('browse.title'));
  await radio(page, 'Codeberg').tap();
  await textbox(page, t('browse.repo')).fill('tidepool/missing');
  await tap(t('browse.show'));
  await stop('browse-failed', page.getByRole('heading', { name: t('failure.notFound'), exact: true }));
  await textbox(page, t('browse.repo')).fill('tidepool/reader');
  await tap(t('browse.show'));
  await stop('browse', shown(page, t('browse.listing')));

  await openTab(t('settings.title'));
  await stop('settings', shown(page, t('settings.appearance')));
  await visitSheet('relay', `${t('push.address')}, ${t('push.notSet')}`);
  await visitSheet('log-proxy', `${t('log.proxy.forHost', { host: 'Codeberg' })}, ${t('log.proxy.notSet')}`);
  await visitSheet('log-proxy-setup', t('log.setup.open'));
  await visitSheet('language', new RegExp(`^${t('settings.language')}, `));
  await visitSheet('delete-all', t('settings.deleteAll'));
  await tap(/^Homelab, /);
  await tap(t('common.test'));
  await stop('host', shown(page, t('hosts.signedIn', { login: 'ibis' })));
  await visitSheet('host-delete', t('hosts.delete'));
  await back();

  await openTab(t('inbox.title'));
  github.fail({ kind: 'unauthorized' });
  codeberg.fail({ kind: 'status', status: 500 });
  await tap(t('common.refresh'));
  await stop('inbox-failed', shown(page, t('failure.unauthorized')), shown(page, t('failure.serverError')));
  await app.setOffline(true);
  await stop('inbox-offline', shown(page, t('common.offline')));
}

async function review({ page, t, stop, tap, scrollTo, openTab, openRow, visitSheet, launchDemo }: Guide) {
  await launchDemo();
  await openRow(RETRY);
  await stop('conversation', shown(page, 'Deliveries gave up'));
  await (await scrollTo(button(page, t('conversation.reply')))).scrollIntoViewIfNeeded();
  await stop('line-thread');
  await visitSheet('reply', t('conversation.reply'));
  await visitSheet('pull-menu', t('pull.more'));
  await visitSheet('comment', t('pull.comment'));
  await visitSheet('close', t('pull.close.action'));

  await openTab(t('pull.tabs.files'));
  const position = t('diff.pager.choose', { position: 1, total: 3 });
  await stop('files', button(page, position));
  await visitSheet('file-picker', position);
  await visitSheet('view-options', t('diff.view.open', { scope: t('diff.view.all') }));
  await (await scrollTo(page.getByRole('group', { name: 'job.maxTries' }))).tap();
  await stop('line-selected', button(page, t('diff.selection.clear')));
  await tap(t('diff.selection.comment'));
  await textbox(page, t('diff.composer.label')).fill('Worth naming this constant.');
  await stop('line-comment');
  await tap(t('diff.composer.addToReview'));
  await stop('files-pending', button(page, t('diff.pager.pending', { count: 1 })));
  await visitSheet('unsent-comments', t('diff.pager.pending', { count: 1 }));

  await tap(t('pull.approve'));
  await stop('review', sheet(page));
  await tap(t('pull.review.submit'));
  await openTab(t('pull.tabs.conversation'));
  await stop('approved', page.getByRole('status', { name: t('common.verdict.approved') }));
  await tap(t('merge.action'));
  await stop('merge', shown(page, t('merge.squashCount', { count: 2, base: 'main' })));
  await tap(t('merge.confirm'));
  await stop('merged', page.getByRole('status', { name: t('pull.state.merged') }));
}

async function failures({ app, page, t, stop, tap, back, openTab, openRow, visitSheet, launchDemo }: Guide) {
  const { github } = await launchDemo();
  await openRow(ZONES);
  await openTab(t('pull.tabs.checks'));
  await stop('checks', shown(page, 'resolves the mail host'));
  await tap(t('checks.openLog'));
  await stop('log', shown(page, t('log.likelyCause')));
  await visitSheet('log-options', t('log.options'));
  await tap(t('log.search'));
  await textbox(page, t('log.search')).fill('zones');
  await stop('log-search', button(page, t('log.nextMatch')));
  await tap(t('log.closeSearch'));
  await back();
  await back();

  await openRow('Bump quay-queue from 4.1.2 to 4.3.0');
  await stop('markdown', page.getByRole('table'));
  await tap(t('pull.close.action'));
  await tap(t('pull.close.confirm'));
  await visitSheet('reopen', t('pull.reopen.action'));
  await back();

  await openTab(t('inbox.queue.mine'));
  await openRow('Use the new logo in the header');
  await openTab(t('pull.tabs.files'));
  await stop('file-renamed', shown(page, t('diff.file.unchanged')));
  await tap(t('diff.pager.next'));
  await stop('file-image', shown(page, t('diff.file.before')));
  await visitSheet('merge-blocked', t('merge.action'));
  await back();

  await openRow("Hyphenate in the book's own language");
  await openTab(t('pull.tabs.checks'));
  await tap(t('checks.openLog'));
  await stop('log-needs-proxy', shown(page, t('log.missing.needsProxy')));

  const wordy = github.pull({ repo: 'harbor/wordy', title: 'A long line' });
  wordy.check('unit', { state: 'failure', log: 'word '.repeat(500).trim() });
  await app.restart();
  await openRow('A long line');
  await openTab(t('pull.tabs.checks'));
  await tap(t('checks.openLog'));
  await visitSheet('log-line', t('log.restOfLine', { count: 499 }));
}

/** Every screen and sheet, and the main empty and failed states. Each leg starts from a fresh install. */
export const LEGS = Object.entries({
  'first run': firstRun,
  'inbox, browse and settings': tabs,
  'review and merge': review,
  'checks, logs and unusual files': failures,
});
