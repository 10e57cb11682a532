import { expect, test } from 'vitest';
import { createRouter } from '../../src/http/router.js';

test.each([undefined, 'members.raed'])(
  'fails at start-up for a route with permission=%s',
  permission => {
    const route = { method: 'get', path: '/members', permission, handler: () => {} };

    expect(() => createRouter([route], {})).toThrow(
      `Route get /members has an unknown permission=${permission}`,
    );
  },
);
