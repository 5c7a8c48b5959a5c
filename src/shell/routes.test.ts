import { ROUTES } from './routes';

test.each(Object.entries(ROUTES))('the route %s loads a component', (_name, { load }) => {
  expect(load()).toBeInstanceOf(Function);
});
