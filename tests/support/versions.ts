import type { BrowserContext, Page } from '@playwright/test';

/** Makes the app ask each address itself, as it must if a reply that a test fakes is to be seen. */
export const withoutVersions = (pages: Page | BrowserContext) =>
  pages.route('**/versions', (route) => route.fulfill({ status: 404 }));
