// Switchable delay and failure.
import { setTimeout } from 'node:timers/promises';
import { Router } from 'express';
import * as v from 'valibot';
import { ApiError } from '../../server/contract/errors.js';
import { parseInput } from '../../server/contract/validation.js';

const MAX_DELAY_MS = 600_000;

const MIDDLEWARE_BY_FAILURE_MODE = {
  server_error: (req, res, next) => next(new ApiError('internal_error')),
  dropped_connection: req => req.socket.destroy(),
  captive_portal: (req, res) => res.send('<!doctype html><h1>Sign in to guest Wi-Fi</h1>'),
  // The route still runs, so a write takes effect without the client learning of it.
  lost_response(req, res, next) {
    req.socket.destroy();
    next();
  },
};

export const FAILURE_MODES = Object.keys(MIDDLEWARE_BY_FAILURE_MODE);

const faultsQuerySchema = v.strictObject({
  delayMs: v.optional(
    v.pipe(v.string(), v.digits(), v.transform(Number), v.maxValue(MAX_DELAY_MS)),
    '0',
  ),
  failure: v.nullish(v.picklist(FAILURE_MODES), null),
});

/** Returns the switches, and a router that applies them to every later route. */
export function createFaultInjector() {
  const faults = { delayMs: 0, failure: null };
  const router = Router();

  router.put('/mock/faults', (req, res) => {
    res.json(Object.assign(faults, parseInput(faultsQuerySchema, req.query)));
  });

  router.use(async (req, res, next) => {
    // A request keeps the settings that were in effect when it arrived.
    const { delayMs, failure } = faults;
    if (delayMs > 0) {
      await setTimeout(delayMs, undefined, { ref: false });
    }
    if (failure) {
      MIDDLEWARE_BY_FAILURE_MODE[failure](req, res, next);
    } else {
      next();
    }
  });

  return {
    router,
    setDelay(delayMs) {
      faults.delayMs = delayMs;
    },
    setFailure(mode) {
      if (mode !== null && !FAILURE_MODES.includes(mode)) {
        throw new RangeError(
          `Unknown failure mode=${mode}; expected null or one of ${FAILURE_MODES}`,
        );
      }
      faults.failure = mode;
    },
  };
}
