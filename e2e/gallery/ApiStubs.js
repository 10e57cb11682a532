// Holds, fails or rewrites a page's API requests. Each `pattern` is a RegExp that is tested against
// the method, path and query, as in "GET /members?q=mar&page=1". The latest matching stub applies.
import { ERROR_CATALOG } from '../../server/contract/errors.js';

const EMPTY_LIST = { items: [], hasMore: false, countByKind: { pct_report: 0, officer_update: 0 } };

function respondWithServerError(route) {
  const { status, message } = ERROR_CATALOG.internal_error;
  return route.fulfill({ status, json: { code: 'internal_error', message } });
}

export class ApiStubs {
  stubs = [];
  heldRoutes = [];
  activeRequests = new Set();

  async install(page) {
    page.on('request', request => this.activeRequests.add(request));
    page.on('requestfinished', request => this.activeRequests.delete(request));
    page.on('requestfailed', request => this.activeRequests.delete(request));
    await page.route('**/api/**', (route, request) => {
      const requestLine = `${request.method()} ${request.url().split('/api')[1]}`;
      const stub = this.stubs.findLast(({ pattern }) => pattern.test(requestLine));
      return stub ? stub.handleRoute(route) : route.continue();
    });
  }

  addStub(pattern, handleRoute) {
    this.stubs.push({ pattern, handleRoute });
  }

  clearStubs() {
    this.stubs = [];
  }

  holdRequests(pattern) {
    this.addStub(pattern, route => {
      this.heldRoutes.push(route);
      this.activeRequests.delete(route.request());
    });
  }

  async failHeldRequests() {
    this.clearStubs();
    await Promise.all(this.heldRoutes.splice(0).map(respondWithServerError));
  }

  failRequests(pattern) {
    this.addStub(pattern, respondWithServerError);
  }

  rewriteResponses(pattern, rewriteBody) {
    this.addStub(pattern, async route => {
      // A conditional request would get a 304, which has no body.
      const headers = { ...route.request().headers(), 'if-none-match': '' };
      const response = await route.fetch({ headers });
      await route.fulfill({ json: rewriteBody(await response.json()) });
    });
  }

  emptyLists(pattern) {
    this.rewriteResponses(pattern, body => ({ ...body, ...EMPTY_LIST }));
  }
}
