import { MAX_REPLY_MEGABYTES } from '../http/bounded-fetch';
import type { Failure } from '../http/failure';
import { formatTime } from './format';
import { i18n } from './i18n';

/** A failure's cause in the user's language. A server's own message stays as it came. */
export function describeFailure(failure: Failure): { title: string; detail: string } {
  const { t } = i18n;
  switch (failure.kind) {
    case 'unreachable':
      return { title: t('common.offline'), detail: t('failure.unreachable') };
    case 'moved':
      return { title: t('failure.moved'), detail: t('failure.movedDetail', { origin: failure.origin }) };
    case 'rateLimited':
      return {
        title: t('failure.rateLimited'),
        detail: t('failure.rateLimitedDetail', { time: formatTime(failure.resetAt) }),
      };
    case 'missingScope': {
      const scopes = failure.scopes.join(', ');
      return {
        title: t('failure.missingScope'),
        detail: scopes ? t('failure.missingScopeDetail', { scopes }) : t('failure.missingScopeUnnamed'),
      };
    }
    case 'refused': {
      const { status, message } = failure;
      if (status === 404) {
        const title = /^(not found)?$/i.test(message) ? t('failure.notFound') : message;
        return { title, detail: t('failure.notFoundDetail') };
      }
      return {
        title: t(status >= 500 ? 'failure.serverError' : 'failure.refused'),
        detail: message || t('failure.status', { status }),
      };
    }
    case 'headMoved':
      return {
        title: t('failure.headMoved'),
        detail: `${failure.message}\n${t('failure.headMovedDetail')}`.trim(),
      };
    case 'tooLarge':
      return {
        title: t('failure.tooLarge'),
        detail: t('failure.tooLargeDetail', { megabytes: MAX_REPLY_MEGABYTES }),
      };
    default:
      return { title: t(`failure.${failure.kind}`), detail: t(`failure.${failure.kind}Detail`) };
  }
}
