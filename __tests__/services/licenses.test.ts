import { loadLicenseNotices } from '@/services/licenses';

it.each([
  ['pdfjs-dist', 'Apache License'],
  ['react-native', 'Meta Platforms'],
  ['pako', 'Vitaly Puzrin'],
  ['Inter typeface', 'SIL OPEN FONT LICENSE'],
  ['OpenJPEG', 'Universite catholique de Louvain'],
  ['Adobe CMap resources', 'Adobe'],
])('includes the license text of %s', (name, excerpt) => {
  expect(loadLicenseNotices().find((notice) => notice.name === name)?.text).toContain(excerpt);
});

it.each(['jest', 'metro', 'patch-package'])('omits the build tool %s', (name) => {
  expect(loadLicenseNotices().map((notice) => notice.name)).not.toContain(name);
});
