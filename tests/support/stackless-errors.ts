/**
 * `Error()` without `new` captures no stack trace. React's development build calls it for every element, which
 * takes a fifth of a test's time.
 */
globalThis.Error = new Proxy(Error, {
  apply(NativeError, _receiver, parameters) {
    const { stackTraceLimit } = NativeError;
    NativeError.stackTraceLimit = 0;
    const error = NativeError(...parameters);
    NativeError.stackTraceLimit = stackTraceLimit;
    return error;
  },
});
