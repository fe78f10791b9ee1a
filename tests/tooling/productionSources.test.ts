import { assertProductionSources } from '@/.ci/productionSources';

describe('assertProductionSources', () => {
  it('rejects a module from dev/', () => {
    const sources = ['/index.ts', '/dev/fakes/FakeReader.ts'];

    expect(() => assertProductionSources('ios', sources)).toThrow('/dev/fakes/FakeReader.ts');
  });

  it('accepts a package that has its own dev directory', () => {
    const sources = ['/index.ts', '/node_modules/package/dev/index.js'];

    expect(() => assertProductionSources('ios', sources)).not.toThrow();
  });

  it('rejects paths that are not relative to the repository', () => {
    const sources = ['/home/varco/index.ts'];

    expect(() => assertProductionSources('ios', sources)).toThrow('does not list /index.ts');
  });
});
