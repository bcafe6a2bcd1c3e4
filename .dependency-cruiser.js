const tests = '\\.test\\.tsx?$|/testing/';
const ours = '^(core|content|app|server|dev|bench|scripts|e2e)/';
const app = (layers) => `^app/src/(${layers})/`;
const shared = '^(core|content)/';

/** Of the project's own files, those matching `from` may import only those matching `allowed`. */
const only = (name, from, allowed) => ({
  name,
  severity: 'error',
  from: { path: from, pathNot: tests },
  to: { path: ours, pathNot: allowed },
});

export default {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    { name: 'resolvable', severity: 'error', from: {}, to: { couldNotResolve: true } },
    {
      name: 'core-is-pure',
      severity: 'error',
      from: { path: '^core/', pathNot: tests },
      to: { path: 'node_modules/@?(react|expo)' },
    },
    {
      name: 'no-node-on-devices',
      severity: 'error',
      from: { path: '^(core|app/src)/', pathNot: tests },
      to: { dependencyTypes: ['core'] },
    },
    {
      name: 'tests-stay-out-of-shipped-code',
      severity: 'error',
      from: { path: '^(core|app|server)/', pathNot: tests },
      to: { path: tests },
    },
    only('core', '^core/', '^core/'),
    only('server', '^server/', ['^server/', '^core/src/(contract|time)/']),
    only('app', '^app/', ['^app/', shared]),
    only('shell', '^app/src/(startApp|shell/)', [
      app('shell|navigation|features|ui|store|catalog|ports'),
      shared,
    ]),
    only('navigation', app('navigation'), [
      app('navigation|features|ui|store|catalog|ports'),
      shared,
    ]),
    only('features', '^app/src/features/([^/]+)/', [
      app('features/$1|ui|store|catalog|ports'),
      '^core/',
    ]),
    only('ui', app('ui'), [app('ui|catalog|ports'), '^core/']),
    only('store', app('store'), [app('store|catalog|ports'), '^core/']),
    only('catalog', app('catalog'), [app('catalog'), shared]),
    only('device', app('device'), [app('device|backend|ports'), '^core/']),
    only('backend', app('backend'), [app('backend|ports'), '^core/']),
    only('ports', app('ports'), [app('ports'), '^core/']),
  ],
  options: {
    doNotFollow: 'node_modules',
    exclude: '^[^/]+/(dist|public|\\.cache)/',
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
