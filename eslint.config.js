import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '*/test/**', 'e2e/**', 'bench/**'];

const BARRELS = [
  { name: 'lucide-react-native', allowTypeImports: true, message: 'Import icons one by one: the barrel adds 2.5 MB.' },
  { name: 'heroui-native', message: 'Import components one by one, such as heroui-native/button.' },
];

/** Keeps the files of one layer from importing the layers above it. */
const layer = (files, forbidden) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      { paths: BARRELS, patterns: [{ regex: forbidden, message: 'Imports run one way: see docs/architecture.md.' }] },
    ],
  },
});
const hasComment = (source, node) => source.getCommentsInside(node).length > 0;
const statementOf = (node) => (/Statement|Declaration/.test(node.type) ? node : statementOf(node.parent));

/** A `catch` takes its error, to log it or pass it on, or else a comment says why it need not. */
const explainedCatch = {
  create({ sourceCode, report }) {
    const check = (node, isExplained) =>
      isExplained || report({ node, message: 'Log this error or pass it on, or say in a comment why it is dropped.' });
    return {
      'CatchClause[param=null]': (node) => check(node, hasComment(sourceCode, node)),
      "CallExpression[callee.property.name='catch'] > :function[params.length=0]": (node) =>
        check(node, sourceCode.getCommentsBefore(statementOf(node)).length > 0),
    };
  },
};

const COMMAND_TABLES = '/^(household|meter|tariff|reading|payment|supplier|instalmentPlan|supplierBill|settlement)$/';

/** The ways to build a row edit by hand: a helper, an object, or one of the steps that commands are made of. */
const ROW_EDITS = [
  `CallExpression[callee.name=/^(insert|update|deletionOf)$/] > Literal[value=${COMMAND_TABLES}]`,
  `Property[key.name='table'] Literal[value=${COMMAND_TABLES}]`,
  "ImportDeclaration[source.value='@meters/core'] > ImportSpecifier[imported.name=/^(?!withEdits)[a-z].*Edits?$/]",
];

const WORDED =
  '/^(aria-label|alt|text|done|placeholder|footnote|suffix|detail|hint)$|([lL]abel|[tT]itle|accessibilityHint|[dD]escription)$/';
const TEXT_PLACES = [
  ':matches(JSXElement, JSXFragment) > JSXExpressionContainer',
  `JSXAttribute[name.name=${WORDED}]`,
  `JSXAttribute[name.name=${WORDED}] > JSXExpressionContainer`,
  `Property[key.name=${WORDED}]`,
  'CallExpression[callee.name=/^(toast|announce)$/]',
];
const HAS_WORD =
  ':matches(Literal[value=type(string)][value=/[a-z]{2}/i], TemplateLiteral:has(> TemplateElement[value.raw=/(^| )[a-z]{2}/i]))';

/** Words that would reach the user in English whatever the language: in a place for text, or anywhere as a sentence. */
const LITERAL_TEXT = [
  'JSXText[value=/[a-z]/i]',
  `:matches(${TEXT_PLACES}) > ${HAS_WORD}`,
  `:matches(${TEXT_PLACES}) > :matches(ConditionalExpression, LogicalExpression) > ${HAS_WORD}`,
  ':not(NewExpression) > Literal[value=/^[A-Z][a-z]* [a-z]/]',
];

const folders = (...names) => `^(@/|(\\.\\./)+)(${names.join('|')})(/|$)`;
const appFolders = (...names) => `${folders(...names)}|^@meters/server`;

export default defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'app/android/',
    'app/ios/',
    'app/public/pdfjs/',
    'data/',
    'app/src/uniwind-env.d.ts',
  ]),
  { files: ['app/**'], extends: [expo] },
  { files: ['**/*.cjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    files: ['app/**'],
    // tsc checks these, and far faster.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-duplicates',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { rules: { eqeqeq: ['error', 'always', { null: 'ignore' }], 'no-duplicate-imports': 'error' } },
  {
    files: ['*/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['{app,core}/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toReversed', 'toSpliced', 'groupBy', 'formatToParts'].map((property) => ({
          property,
          message: 'Hermes, the engine on phones, lacks this.',
        })),
      ],
    },
  },
  {
    files: ['core/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'core has no clock of its own: take the time as an argument.',
        },
      ],
    },
  },
  {
    files: ['*/src/**'],
    ignores: TESTS,
    plugins: { own: { rules: { 'explained-catch': explainedCatch } } },
    rules: { 'own/explained-catch': 'error' },
  },
  {
    files: ['app/src/{screens,components,layouts,navigation}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        ...ROW_EDITS.map((selector) => ({ selector, message: 'Run a command of core: see docs/architecture.md.' })),
        ...LITERAL_TEXT.map((selector) => ({ selector, message: 'Put text in a catalogue: see docs/languages.md.' })),
      ],
    },
  },
  layer(['core/src/**'], '^(@meters/|@/|node:|react|expo)'),
  layer(['app/src/**'], '^@meters/server'),
  layer(['app/src/{components,layouts}/**'], appFolders('screens')),
  layer(['app/src/services/**'], appFolders('screens', 'components', 'layouts', 'navigation')),
  layer(['app/src/stores/**'], appFolders('screens', 'components', 'layouts', 'navigation', 'services')),
  layer(['app/src/lib/**'], appFolders('screens', 'components', 'layouts', 'navigation', 'services', 'stores')),
  layer(['server/src/services/**'], folders('routes', 'middleware')),
  layer(['server/src/config/**'], folders('routes', 'middleware', 'services')),
]);
