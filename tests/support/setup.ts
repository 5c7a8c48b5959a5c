import { configure } from '@testing-library/react-native';

// Some tests wait for the app's 15 s request timeout, and a busy machine adds to that.
configure({ asyncUtilTimeout: 45_000 });
