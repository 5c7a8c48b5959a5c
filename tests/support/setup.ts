import { configure } from '@testing-library/react-native';

// Longer than the app's request timeout.
configure({ asyncUtilTimeout: 20_000 });
