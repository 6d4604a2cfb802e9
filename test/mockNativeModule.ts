import { NativeModules } from 'react-native';

/**
 * Returns the real `packageName` over a native module with a Jest mock for each of `methodNames`.
 * Call it in a `jest.mock` factory, because a library looks up its native module on import.
 */
export function requireWithNativeMock(
  packageName: string,
  moduleName: string,
  methodNames: string[],
): unknown {
  NativeModules[moduleName] = Object.fromEntries(methodNames.map(name => [name, jest.fn()]));
  return jest.requireActual(packageName);
}
