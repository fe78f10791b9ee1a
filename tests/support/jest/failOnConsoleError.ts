import { format } from 'node:util';

// A test that expects an error opts out with `jest.spyOn(console, 'error').mockImplementation()`.
// Errors are thrown after the test, because the code under test could catch an immediate throw.
const loggedErrors: Error[] = [];

beforeEach(() => {
  console.error = (...values) => {
    loggedErrors.push(new Error(`unexpected console.error: ${format(...values)}`));
  };
});

afterEach(() => {
  const [firstError] = loggedErrors.splice(0);
  if (firstError) throw firstError;
});
