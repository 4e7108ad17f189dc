import { describe, expect, test } from 'vitest';
import { faultsIn } from '../../scripts/texts/check';
import { scanFile } from '../../scripts/texts/scan';
import { addTranslations, brokenRule, inLanguage, phrase, reasonOf, showDay, t } from '../src';

addTranslations('hi', {
  Jan: 'जन',
  'Taken on {{date, day}}.': '{{date, day}} को लिया।',
  '{{count}} cans_one': '{{count}} डिब्बा',
  '{{count}} cans_other': '{{count}} डिब्बे',
});
const cans = (count) => t('{{count}} cans', { count, one: '{{count}} can' });

test('plurals follow the language', () => {
  expect([1, 2].map(cans)).toEqual(['1 can', '2 cans']);
  expect(inLanguage('hi', () => [1, 2].map(cans))).toEqual(['1 डिब्बा', '2 डिब्बे']);
});

test('a text with no translation stays English, and the language is put back', () => {
  expect(inLanguage('hi', () => [t('Not: known.'), showDay('2027-01-06')])).toEqual(['Not: known.', '6 जन 2027']);
  expect(showDay('2027-01-06')).toBe('6 Jan 2027');
});

test.each(['<b>Ram & Sons</b>', '{{other}}', '$t(Jan)', '$& $1 $$', '{{name}}'])(
  'the name %s stays as it is',
  (name) => {
    expect(t('{{name}} and {{other}}', { name, other: 'Sita' })).toBe(`${name} and Sita`);
  },
);

test('a refusal has an English message wherever it is made, and is shown in the language in use', () => {
  inLanguage('hi', () => {
    const { error } = brokenRule('taken', phrase('Taken on {{date, day}}.', { date: '2027-01-06' })).refused;
    expect(error).toMatchObject({ code: 'taken', message: 'Taken on 6 Jan 2027.', params: { date: '2027-01-06' } });
    expect(reasonOf(JSON.parse(JSON.stringify(error)))).toBe('6 जन 2027 को लिया।');
  });
});

describe('the check of texts', () => {
  test.each([
    '<Txt>due</Txt>',
    '<Button label="Save" />',
    "const NAMES = { cow: 'Cow' }",
    "function Sheet({ close = 'Close' }) {}",
    'toast(`${count} entries`)',
    "() => t(paid ? 'Paid' : name)",
    "const TITLE = t('Save')",
  ])('finds the bare text in %s', (code) => expect(scanFile('mobile/a.tsx', code).bare).toHaveLength(1));

  test('finds a bare refusal on the server, and lets its other words be', () => {
    const code = "log('Backed up'); throw brokenRule('late', 'Too late.')";
    expect(scanFile('server/a.ts', code).bare).toEqual(['server/a.ts:1: Too late.']);
  });

  test('names what a translation lacks', () => {
    const code = "() => [t('Hello {{name}}'), navigate('Sync'), t('{{count}} cans', { count, one: 'One can' })]";
    const { texts, bare } = scanFile('mobile/a.ts', code);
    expect(bare).toEqual([]);
    expect(faultsIn({ Gone: 'गया', 'Hello {{name}}': 'नमस्ते', '{{count}} cans_one': '{{count}} डिब्बा' }, texts)).toEqual(
      ['Unused: Gone', 'Other parameters: Hello {{name}}', 'Missing: {{count}} cans_other'],
    );
    expect(faultsIn({ '{{count}} cans_one': 'एक डिब्बा' }, texts)).toContain('Other parameters: {{count}} cans_one');
  });
});
