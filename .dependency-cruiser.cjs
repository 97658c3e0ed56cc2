const forbid = (name, from, to) => ({ name, severity: 'error', from, to });
const layer = (names) => ({ path: `^app/src/(${names})/` });

module.exports = {
  forbidden: [
    // An import that is not understood would slip past every rule below.
    forbid('all-resolve', {}, { couldNotResolve: true }),
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid('core-is-plain', { path: '^core/' }, { path: '^(app|server|cli)/|node_modules/(react|expo|@expo|@react)' }),
    forbid('no-node-on-phones', { path: '^(core|app)/' }, { dependencyTypes: ['core'] }),
    forbid(
      'server-never-sees-the-diary',
      { path: '^server/' },
      { path: '^core/', pathNot: '^core/src/(groups|time)/', reachable: true },
    ),
    forbid('app-is-a-client', { path: '^app/' }, { path: '^(server|cli)/' }),
    forbid(
      'features-stand-alone',
      { path: '^app/src/features/([^/]+)/' },
      { ...layer('features'), pathNot: '^app/src/features/$1/' },
    ),
    forbid('nothing-imports-routes', { pathNot: '^app/src/app/' }, layer('app')),
    forbid('only-routes-load-later', { pathNot: '^app/src/(app|later)/' }, layer('later')),
    forbid('state-is-below-features', layer('state'), layer('features|ui')),
    forbid('ui-knows-no-state', layer('ui|text'), layer('features|state')),
    forbid('platform-is-the-bottom', layer('platform'), layer('features|state|ui')),
    forbid('react-query-is-for-groups', { pathNot: '/groups/' }, { path: 'node_modules/@tanstack/' }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
