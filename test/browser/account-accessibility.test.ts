import { test } from 'vitest';
import { useWebApp } from '../support/web-app.ts';
import { expectAccessibleState } from './accessibility.ts';
import { ACCOUNT_TOURS } from './tours/tours.ts';

const webApp = await useWebApp();

test.each(ACCOUNT_TOURS.map((tour) => [tour.name, tour]))(
  'each state of %s passes axe and fits a narrow window',
  (_name, tour) => tour(webApp, expectAccessibleState),
);
