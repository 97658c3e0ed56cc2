import { expect, test } from 'vitest';
import { formatDate, formatDuration, formatMonth, formatPercent, formatSigned, formatTenths } from '../src/text/format';
import { ENGLISH, inVoice, localeFor } from '../src/text/i18n';

const onDevice = (tag, work) => inVoice({ ...ENGLISH, locale: localeFor('en', tag, tag.slice(3)) }, work);

test('numbers round as a reader would, and never to none or all', () => {
  expect([0, 0.004, 0.145, 0.996, 1].map(formatPercent)).toEqual(['0%', '<1%', '15%', '>99%', '100%']);
  expect([0.314, -0.05, -0.004].map(formatSigned)).toEqual(['+0.31', '−0.05', '0.00']);
  expect([1.15, 2].map(formatTenths)).toEqual(['1.2', '2.0']);
  expect([0, 59.4, 59.6, 2879, 2880].map((minutes) => formatDuration(minutes * 60_000))).toEqual([
    '1 min',
    '59 min',
    '1 h',
    '48 h',
    '2 days',
  ]);
});

test('dates follow the region, in the language of the text and the calendar of the grid', () => {
  expect(onDevice('en-US', () => formatDate('2027-03-06'))).toBe('Mar 6, 2027');
  expect(onDevice('de-DE', () => [formatMonth('2027-03'), formatTenths(1.5)])).toEqual(['March 2027', '1,5']);
  expect(onDevice('fa-IR', () => formatMonth('2027-03'))).toBe('March 2027');
  expect(formatDate('2027-03-06')).toBe('6 Mar 2027');
});
