const FEATURE = '^src/features/[^/]+';
const SCREENS = `${FEATURE}/screens/`;
const PURE_CODE = [`${FEATURE}/(rules|data)/`, '^src/model/'];
const UI_CODE = [SCREENS, '^src/(ui|hooks)/', '^src/app/queryClient', '\\.tsx$'];

/** The rules and actions of a feature import only features in earlier entries. */
const FEATURE_LAYERS = [
  ['calculator', 'merchants', 'pro', 'reminders'],
  ['ledger'],
  ['cards'],
  ['rewards'],
  ['bills', 'fee-audit', 'sms', 'statement-import'],
  ['backup', 'home', 'lock', 'onboarding', 'settings'],
];

const featureOrderRules = FEATURE_LAYERS.slice(0, -1).map((features, index) => ({
  name: 'feature-order',
  from: { path: `^src/features/(${features.join('|')})/`, pathNot: SCREENS },
  to: {
    path: `^src/features/(${FEATURE_LAYERS.slice(index + 1)
      .flat()
      .join('|')})/`,
  },
}));

const rules = [
  { name: 'no-circular', from: {}, to: { circular: true } },
  {
    name: 'pure-code-imports-only-pure-code',
    from: { path: PURE_CODE },
    to: { path: '^(src|modules)/', pathNot: PURE_CODE },
  },
  {
    name: 'logic-imports-no-ui',
    from: { path: '^src/', pathNot: UI_CODE },
    to: { path: [...UI_CODE, '^node_modules/react/'], pathNot: '^node_modules/(?!react/)' },
  },
  {
    name: 'native-packages-stay-behind-device',
    from: { path: '^src/', pathNot: [...UI_CODE, '^src/device/phone/'] },
    to: { path: ['^node_modules/(react-native|expo)', '^modules/', '^src/device/phone/'] },
  },
  {
    name: 'rxdb-stays-in-db',
    from: { path: '^src/', pathNot: '^src/db/' },
    to: { path: '^node_modules/rxdb/' },
  },
  {
    name: 'shared-code-imports-no-feature',
    from: { path: '^src/(model|db|device|hooks|ui)/' },
    to: { path: '^src/(features|app)/' },
  },
  { name: 'features-import-no-app', from: { path: FEATURE }, to: { path: '^src/app/' } },
  {
    name: 'shipped-code-imports-no-test',
    from: { path: '^(index\\.ts|src/|modules/)' },
    to: { path: '^(test|scripts)/' },
  },
  ...featureOrderRules,
];

export default {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: ['node_modules', '^test/'] },
    exclude: { path: '\\.test\\.ts$' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
