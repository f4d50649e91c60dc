import { NAMESPACE_TEXTS } from '../../../apps/mobile/src/i18n/resources.ts';

const KEY_SUFFIXES = ['', '_one', '_other'];

function findTemplate(key, locale) {
  const [namespace, ...names] = key.split(/[:.]/);
  return names.reduce((texts, name) => texts?.[name], NAMESPACE_TEXTS[namespace]?.[locale]);
}

/**
 * Turns a key of the app's texts, such as 'cards:lock.lock', into a pattern, so that one tour serves every
 * language. A row's accessible name continues after a comma. A RegExp, for data, is returned as it is.
 */
export function getTextPattern(key, locale) {
  if (key instanceof RegExp) return key;
  const templates = KEY_SUFFIXES.map((suffix) => findTemplate(key + suffix, locale)).filter(Boolean);
  if (templates.length === 0) throw new Error(`The phone app has no text with key ${key}`);
  const sources = templates.map((template) =>
    template
      .split(/{{\w+}}/)
      .map(RegExp.escape)
      .join('[^,]+'),
  );
  return new RegExp(`^(\\d+ )?(${sources.join('|')})(,|$)`);
}
