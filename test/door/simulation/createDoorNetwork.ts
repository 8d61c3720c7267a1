/** The network in front of `door`. Every call stays open until the schedule gives it an outcome. */
export function createDoorNetwork(door) {
  const openCalls = [];
  /** Requests that their caller has given up on, and that have yet to reach the door. */
  const delayedCalls = [];

  function createGateway(callerId) {
    const openCall = (method) => (request) =>
      new Promise((resolve, reject) => openCalls.push({ callerId, method, request, resolve, reject }));
    return Object.fromEntries(Object.keys(door.gateway).map((method) => [method, openCall(method)]));
  }

  function deliverRequest({ method, request }, responseMode = 'confirm') {
    door.settings.responseMode = responseMode;
    return door.gateway[method](request);
  }

  /** `outcome` is a response mode of the stand-in, `late_request` or `late_reply`. */
  async function settleCall(call, outcome) {
    if (outcome === 'late_reply') {
      call.reply ??= await deliverRequest(call);
      return;
    }
    openCalls.splice(openCalls.indexOf(call), 1);
    if (call.reply) {
      call.resolve(call.reply);
    } else if (outcome === 'late_request') {
      delayedCalls.push(call);
      call.reject(new Error('the request is delayed'));
    } else {
      await deliverRequest(call, outcome).then(call.resolve, call.reject);
    }
  }

  async function deliverDelayedCall(call) {
    delayedCalls.splice(delayedCalls.indexOf(call), 1);
    await deliverRequest(call);
  }

  return { openCalls, delayedCalls, createGateway, settleCall, deliverDelayedCall };
}
