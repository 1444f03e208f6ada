import { Linter } from 'eslint';

const RULE_NAMES = ['no-restricted-imports', 'no-restricted-globals', 'no-restricted-properties'];

/** The project's restrictions, without the rules that need type information and seconds to load it. */
const restrictionConfigs = (require('@/eslint.config') as Linter.Config[]).flatMap(
  ({ files, rules = {} }) => {
    const restrictions = Object.entries(rules).filter(([name]) => RULE_NAMES.includes(name));
    return files ? { files, rules: Object.fromEntries(restrictions) } : [];
  },
);

function listViolatedRules(filePath: string, code: string): (string | null)[] {
  return new Linter().verify(code, restrictionConfigs, filePath).map(({ ruleId }) => ruleId);
}

it.each([
  ['fetch(url);', 'no-restricted-globals'],
  ['new XMLHttpRequest();', 'no-restricted-globals'],
  ['new WebSocket(url);', 'no-restricted-globals'],
  ['globalThis.fetch(url);', 'no-restricted-properties'],
  ['File.downloadFileAsync(url, file);', 'no-restricted-properties'],
  ["import { fetch } from 'expo/fetch';", 'no-restricted-imports'],
])('rejects the network API in %s', (code, ruleName) => {
  expect(listViolatedRules('services/device/example.ts', code)).toEqual([ruleName]);
});

it.each([
  ['index.ts', './dev/browserServices'],
  ['screens/Example.tsx', '@/test/pdfBuilder'],
  ['screens/Example.tsx', 'expo-file-system'],
  ['components/Example.tsx', '@/screens/Example'],
  ['hooks/useExample.ts', '@/services/device/deviceServices'],
  ['services/example.ts', '@/hooks/useServices'],
  ['domain/example.ts', '@/services/platform'],
  ['domain/example.ts', 'react'],
])('rejects an import in %s of %s', (filePath, specifier) => {
  expect(listViolatedRules(filePath, `import '${specifier}';`)).toEqual(['no-restricted-imports']);
});

it.each([
  ['screens/Example.tsx', '@/hooks/useServices'],
  ['services/device/example.ts', 'expo-file-system'],
  ['dev/example.ts', '@/test/pdfBuilder'],
])('accepts an import in %s of %s', (filePath, specifier) => {
  expect(listViolatedRules(filePath, `import '${specifier}';`)).toEqual([]);
});
