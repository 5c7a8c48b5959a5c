/** TanStack Query's timers, such as the offline cache's throttle, outlive the app and would keep a worker running. */
import { timeoutManager } from '@tanstack/react-query';

const timers = new Set<ReturnType<typeof setTimeout>>();

timeoutManager.setTimeoutProvider({
  setTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    timers.add(timer);
    return timer;
  },
  // The arrow functions look the globals up at each call, because a test can replace them with fake timers.
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (timer) => clearInterval(timer),
});

afterAll(() => timers.forEach((timer) => clearTimeout(timer)));
