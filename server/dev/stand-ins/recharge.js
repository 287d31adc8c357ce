import express from 'express';

/**
 * `delay` succeeds after DELAYED_POLL_COUNT pending answers. `timeout` delivers the recharge and
 * `timeoutThenFail` refuses it, but neither answers the first request. `stall` stays pending.
 */
export const RECHARGE_MODES = ['succeed', 'fail', 'delay', 'timeout', 'timeoutThenFail', 'stall'];

const DELAYED_POLL_COUNT = 3;

function getStatus({ mode, requestCount }) {
  if (mode === 'stall' || (mode === 'delay' && requestCount <= DELAYED_POLL_COUNT))
    return 'pending';
  return mode === 'fail' || mode === 'timeoutThenFail' ? 'failed' : 'success';
}

/** Stands in for the recharge gateway, in this process (`gateway`) or over HTTP (`createHttpApp`). */
export function createRechargeStandIn() {
  const recharges = new Map();
  const modeByMsisdn = new Map();
  let defaultMode = 'succeed';

  function saveRecharge(order) {
    if (recharges.has(order.id)) return;
    const mode = modeByMsisdn.get(order.msisdn) ?? defaultMode;
    recharges.set(order.id, { ...order, mode, requestCount: 0 });
  }

  /** Returns the status, or undefined for a request that gets no answer. */
  function answerRequest(id) {
    const recharge = recharges.get(id);
    recharge.requestCount += 1;
    const timesOut = recharge.mode.startsWith('timeout') && recharge.requestCount === 1;
    return timesOut ? undefined : getStatus(recharge);
  }

  async function getRechargeStatus(id) {
    if (!recharges.has(id)) throw new Error(`No recharge has id ${id}`);
    const status = answerRequest(id);
    if (!status) throw new DOMException(`The request for recharge ${id} timed out`, 'TimeoutError');
    return status;
  }

  function sendStatus({ params: { id } }, response) {
    if (!recharges.has(id)) return response.sendStatus(404);
    const status = answerRequest(id);
    if (status) response.json({ id, status });
  }

  return {
    recharges,
    gateway: {
      getRechargeStatus,
      submitRecharge(order) {
        saveRecharge(order);
        return getRechargeStatus(order.id);
      },
    },

    /** Sets the outcome of later recharges for `msisdn`, or without it for every other number. */
    setMode(mode, msisdn) {
      if (msisdn) modeByMsisdn.set(msisdn, mode);
      else defaultMode = mode;
    },

    createHttpApp: () =>
      express()
        .get('/recharges/:id', sendStatus)
        .put('/recharges/:id', express.json(), (request, response) => {
          saveRecharge({ ...request.body, id: request.params.id });
          sendStatus(request, response);
        }),
  };
}
