export type MethodCall = { name: string; args: unknown[]; invoke: () => unknown };

/** Returns a proxy that passes every method call of `target` to `interceptor`. */
export function interceptCalls<Target extends object>(
  target: Target,
  interceptor: (call: MethodCall) => unknown
): Target {
  return new Proxy(target, {
    get: (_, name) => {
      const value: unknown = Reflect.get(target, name);
      return typeof value === "function"
        ? (...args: unknown[]) =>
            interceptor({ name: String(name), args, invoke: () => value.apply(target, args) })
        : value;
    },
  });
}
