import { test as baseTest, expect } from '@playwright/test';
import { openPreview } from '../../../scripts/preview/previewPage';

export { expect };

export const test = baseTest.extend({
  /** Uncaught errors and requests to another origin. Any entry fails the test, and such a request is never sent. */
  violations: [
    async ({ context, baseURL }, runTest) => {
      const violations = [];
      const previewHost = new URL(baseURL).host;
      const isOutside = (url) => url.host !== '' && url.host !== previewHost;

      context.on('weberror', (webError) => violations.push(`Uncaught error: ${webError.error().stack}`));
      await context.route(isOutside, (route) => {
        violations.push(`Outside request: ${route.request().url()}`);
        return route.abort();
      });
      // No socket is connected, which also keeps a dev server from reloading the page during a test.
      await context.routeWebSocket(/./, (socket) => {
        if (isOutside(new URL(socket.url()))) violations.push(`Outside WebSocket: ${socket.url()}`);
      });

      await runTest(violations);
      expect(violations).toEqual([]);
    },
    { auto: true },
  ],
  openPreview: ({ page }, runTest) => runTest((parameters) => openPreview(page, parameters)),
});
