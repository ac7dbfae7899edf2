import type { BrowserContext } from '@playwright/test';

const NOT_LOOPBACK = /^https?:\/\/(?!(127\.\d+\.\d+\.\d+|localhost|\[::1\])(:\d+)?\/)/;

/** Collects what fails any test: an error in the page or its console, and a request that leaves the machine. */
export async function watchForProblems(context: BrowserContext): Promise<string[]> {
  const problems: string[] = [];
  context.on('weberror', (event) => problems.push(`Page error: ${event.error().stack || event.error()}`));
  context.on('console', (message) => {
    // Chromium writes this line for every error status, which the app may well expect.
    if (message.type() === 'error' && !message.text().startsWith('Failed to load resource')) {
      problems.push(`Console error: ${message.text()}`);
    }
  });
  await context.route(NOT_LOOPBACK, (route) => {
    problems.push(`Blocked request: ${route.request().url()}`);
    return route.abort('blockedbyclient');
  });
  return problems;
}
