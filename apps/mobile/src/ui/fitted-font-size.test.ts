import { getFittedFontSize } from './fitted-font-size';

test('shrinks a word that exceeds the line at heading size', () => {
  expect(getFittedFontSize('Donaudampfschifffahrtsgesellschaft', 280)).toBeLessThan(18);
});

test('depends on the longest word alone', () => {
  expect(getFittedFontSize('Hotel am Ausstellungszentrum', 280)).toBe(
    getFittedFontSize('Ausstellungszentrum', 280),
  );
});

test('allows a line break after a hyphen', () => {
  expect(getFittedFontSize('Leutheusser-Schnarrenberger', 280)).toBe(
    getFittedFontSize('Schnarrenberger', 280),
  );
});

test('ends a word at a newline', () => {
  expect(getFittedFontSize('DHL\nSendungsnummer', 280)).toBe(getFittedFontSize('Sendungsnummer', 280));
});

test('gives capitals more width than lowercase letters', () => {
  expect(getFittedFontSize('FERNVERKEHR', 280)).toBeLessThan(getFittedFontSize('Fernverkehr', 280));
});

test('stops at the label size', () => {
  expect(getFittedFontSize('x'.repeat(200), 280)).toBe(13);
});
