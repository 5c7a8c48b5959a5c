import { configure } from '@testing-library/react-native';
import { Platform } from 'react-native';

import './query-timers';

// Only a failing test waits this long. On a busy machine, a screen can take many seconds.
configure({ asyncUtilTimeout: 45_000 });

// React reads the time for each component, and the preset's `jest.fn` would record every call.
performance.now = Date.now;

// NativeWind reads this export for each element, and its getter would resolve a module each time.
Object.defineProperty(jest.requireActual('react-native'), 'Platform', { value: Platform });
