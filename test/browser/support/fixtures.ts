import { test as base, expect } from '@playwright/test';

import { driveApp } from './steps';

const LOCAL = /^(data:|(blob:)?(http|ws):\/\/localhost[:/])/;

export const test = base.extend({
  app: ({ page }, provide) => provide(driveApp(page)),

  /** Fails any test in which the app logs an error, throws, or reaches beyond localhost. */
  watchdog: [
    async ({ context }, provide) => {
      const faults = [];
      const isRemote = (url) => !LOCAL.test(url.href);
      context.on('console', (message) => {
        if (message.type() === 'error') faults.push(`Console error: ${message.text()}`);
      });
      context.on('weberror', (thrown) => faults.push(`Page error: ${thrown.error().stack}`));
      await context.route(isRemote, (route) => {
        faults.push(`Request: ${route.request().url()}`);
        return route.abort();
      });
      await context.routeWebSocket(isRemote, (socket) => faults.push(`Socket: ${socket.url()}`));
      await provide();
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
