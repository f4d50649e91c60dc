import { test } from 'vitest';
import { useWebApp } from '../support/web-app.ts';
import { expectAccessibleState } from './accessibility.ts';
import { ACCOUNTING_TOURS } from './tours/tours.ts';

const webApp = await useWebApp();

test.each(ACCOUNTING_TOURS.map((tour) => [tour.name, tour]))(
  'each state of %s passes axe and fits a narrow window',
  (_name, tour) => tour(webApp, expectAccessibleState),
);
