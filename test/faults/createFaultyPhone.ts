import { createTestAdapters, createTestServices } from '../createTestServices';

export type FaultMode = 'rejects' | 'hangs' | 'throws';

/** The methods whose results are objects with methods of their own, and the names of those interfaces. */
const RESULT_INTERFACE_NAMES: Record<string, string> = {
  'fileExchange.pickFiles': 'pickedFile',
  'fileExchange.createExportDatabaseFile': 'exportDatabaseFile',
};

/** Fails one method, named as in `calendar.getEvent`, and records which methods are called. */
class PortFaults {
  readonly calledMethodNames = new Set<string>();
  private fault: { methodName: string; mode: FaultMode } | null = null;

  startFault(methodName: string, mode: FaultMode) {
    this.calledMethodNames.clear();
    this.fault = { methodName, mode };
  }

  stopFault() {
    this.fault = null;
  }

  wrapPort<Port extends object>(portName: string, port: Port): Port {
    return new Proxy(port, {
      get: (_target, key) => {
        const member = Reflect.get(port, key);
        if (typeof member !== 'function') return member;
        return (...values: unknown[]) =>
          this.callMethod(`${portName}.${String(key)}`, () => member.apply(port, values));
      },
    });
  }

  private callMethod(methodName: string, callOriginal: () => unknown) {
    this.calledMethodNames.add(methodName);
    if (this.fault?.methodName === methodName) {
      const error = new Error(`Injected fault: methodName=${methodName}`);
      if (this.fault.mode === 'throws') throw error;
      return this.fault.mode === 'rejects' ? Promise.reject(error) : new Promise(() => {});
    }
    const interfaceName = RESULT_INTERFACE_NAMES[methodName];
    if (!interfaceName) return callOriginal();
    return (callOriginal() as Promise<object | object[]>).then((result) =>
      Array.isArray(result)
        ? result.map((element) => this.wrapPort(interfaceName, element))
        : this.wrapPort(interfaceName, result),
    );
  }
}

/** The services see each port through `faults`. The fakes on the result are the unwrapped ones. */
export function createFaultyPhone() {
  const adapters = createTestAdapters();
  const faults = new PortFaults();
  const wrappedAdapters = Object.fromEntries(
    Object.entries(adapters).map(([portName, port]) => [portName, faults.wrapPort(portName, port)]),
  ) as typeof adapters;
  return { ...createTestServices(wrappedAdapters), ...adapters, adapters, faults };
}
