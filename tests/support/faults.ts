/**
 * - `failure`: the step rejects, and later steps work.
 * - `diskFull`: the step and every later write reject, until `clearFault`.
 * - `kill`: neither the step nor any later one takes effect, and an open transaction rolls back.
 */
export const FAULT_KINDS = ['failure', 'diskFull', 'kill'];

const IO_SERVICE_NAMES = ['archive', 'cache', 'database', 'files', 'images', 'picker', 'storage'];
/** Synchronous methods, and the query that classifies another step's failure. */
const EXEMPT_METHOD_NAMES = ['getUri', 'getAvailableBytes', 'release'];
const WRITE_STEP_PATTERN = /\.(write\w*|moveFile|setItem|runAsync|encodeJpeg)\b|COMMIT/;

function createFaultError(kind, stepName) {
  if (kind !== 'diskFull') return new Error(`Injected ${kind} at ${stepName}`);
  return new Error(stepName.startsWith('database') ? 'database or disk is full' : 'ENOSPC');
}

/** True for a connection, a decoded image or a file handle, whose methods are steps too. */
function isHandle(value) {
  if (!value || typeof value !== 'object' || ArrayBuffer.isView(value)) return false;
  return Object.values(value).some((member) => typeof member === 'function');
}

/**
 * Wraps `services` for one process of the app. Each asynchronous call of an I/O service is a step.
 * `services` itself is not changed, and stands for the disk.
 */
export function createFaultInjector(services) {
  let fault = null;
  let isDiskFull = false;

  function getFaultKind(stepName) {
    const stepIndex = injector.stepNames.push(stepName) - 1;
    if (stepIndex === fault?.stepIndex || fault?.stepPattern?.test(stepName)) {
      const { kind } = fault;
      fault = null;
      injector.faultedStepName = stepName;
      return kind;
    }
    return isDiskFull && WRITE_STEP_PATTERN.test(stepName) ? 'diskFull' : null;
  }

  async function runStep(serviceName, target, methodName, parameters) {
    const subject = typeof parameters[0] === 'string' ? ` ${parameters[0]}` : '';
    const stepName = `${serviceName}.${methodName}${subject}`;
    if (injector.isKilled) throw createFaultError('kill', stepName);

    const kind = getFaultKind(stepName);
    if (!kind) {
      const result = await target[methodName](...parameters);
      return isHandle(result) ? wrapMethods(serviceName, result) : result;
    }
    if (kind === 'diskFull') isDiskFull = true;
    if (kind === 'kill') injector.killProcess();
    if (parameters.some(ArrayBuffer.isView)) {
      // An interrupted write leaves the first half of its bytes.
      const truncateValue = (value) =>
        ArrayBuffer.isView(value) ? value.slice(0, value.length / 2) : value;
      await target[methodName](...parameters.map(truncateValue));
    }
    throw createFaultError(kind, stepName);
  }

  function wrapMethods(serviceName, target) {
    const wrapper = { ...target };
    for (const [name, member] of Object.entries(target)) {
      if (typeof member !== 'function' || EXEMPT_METHOD_NAMES.includes(name)) continue;
      wrapper[name] = (...parameters) => runStep(serviceName, target, name, parameters);
    }
    if (target.getAvailableBytes) {
      wrapper.getAvailableBytes = async () => (isDiskFull ? 0 : target.getAvailableBytes());
    }
    return wrapper;
  }

  const injector = {
    /** Hand these to the app. */
    services: { ...services },
    /** The steps since the last `injectFault`, such as "files.moveFile draft/1.jpg". */
    stepNames: [],
    /** Null until the injected fault has occurred. */
    faultedStepName: null,
    isKilled: false,
    /** Selects the step by its zero-based `stepIndex` from now, or by a `stepPattern` of its name. */
    injectFault({ kind, stepIndex, stepPattern }) {
      fault = { kind, stepIndex, stepPattern };
      injector.stepNames = [];
      injector.faultedStepName = null;
    },
    /** Cancels a fault that has not occurred, and frees a full disk. */
    clearFault() {
      fault = null;
      isDiskFull = false;
    },
    killProcess() {
      if (injector.isKilled) return;
      injector.isKilled = true;
      const { sqlite } = services.database;
      if (sqlite?.isOpen && sqlite.inTransaction) sqlite.exec('ROLLBACK');
    },
  };
  for (const name of IO_SERVICE_NAMES) {
    injector.services[name] = wrapMethods(name, services[name]);
  }
  return injector;
}

/**
 * Calls `runCase({ kind, stepIndex })` for step 0, 1, 2 and so on, until the fault falls after the
 * last step. `runCase` injects that fault, makes its assertions, and resolves with its injector.
 * Returns the names of the faulted steps.
 */
export async function runAtEveryStep(kind, runCase) {
  const faultedStepNames = [];
  for (let stepIndex = 0; ; stepIndex += 1) {
    const { faultedStepName } = await runCase({ kind, stepIndex }).catch((error) => {
      const location = `${kind} at stepIndex ${stepIndex}, after "${faultedStepNames.at(-1)}"`;
      throw new Error(`Case failed for ${location}`, { cause: error });
    });
    if (faultedStepName === null) return faultedStepNames;
    faultedStepNames.push(faultedStepName);
  }
}

/** Suspends the next call of `target[methodName]`, until the returned function is called. */
export function suspendNextCall(target, methodName) {
  const method = target[methodName];
  let resumeCall;
  const resumed = new Promise((resolve) => (resumeCall = resolve));
  target[methodName] = async (...parameters) => {
    target[methodName] = method;
    await resumed;
    return method(...parameters);
  };
  return resumeCall;
}
