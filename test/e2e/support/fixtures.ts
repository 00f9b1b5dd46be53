import { test as baseTest, expect } from '@playwright/test';

export { expect };

/** Fails a test on any console error, uncaught exception or request to another origin, in any window. */
export const test = baseTest.extend({
  context: async ({ context, baseURL }, provideFixture) => {
    const problems = [];
    context.on(
      'console',
      (message) => message.type() === 'error' && problems.push(`Console error: ${message.text()}`),
    );
    context.on('weberror', (webError) => problems.push(`Uncaught exception: ${webError.error().stack}`));
    context.on('request', (request) => {
      const { origin, protocol } = new URL(request.url());
      if (protocol !== 'data:' && origin !== baseURL)
        problems.push(`Request to another origin: ${request.url()}`);
    });
    await provideFixture(context);
    expect(problems).toEqual([]);
  },
});
