import { expect, it } from 'vitest';

import { sumTotals } from '../reports/totals.ts';
import type { KeyedTotals } from '../reports/types.ts';
import { createGrowthChart, createPlantingChart } from './charts.ts';

function buildGroups(...keys: string[]): KeyedTotals[] {
  return keys.map((key) => ({ key, ...sumTotals([{ treeCount: 10, heightSum: 5 }]) }));
}

function listBarTitles(...months: string[]): string[] {
  return createPlantingChart(buildGroups(...months))?.bars.map((bar) => bar.title) ?? [];
}

it('keeps a month without plantings between two that have them', () => {
  expect(listBarTitles('2025-12', '2026-02')).toEqual([
    'Dec 2025: 10 trees',
    'Jan 2026: 0 trees',
    'Feb 2026: 10 trees',
  ]);
});

it('adds months up to quarters when they span more than two years', () => {
  expect(listBarTitles('2023-01', '2023-03', '2026-01')[0]).toBe('Q1 2023: 20 trees');
});

it('folds very early plantings into the first of 24 yearly bars', () => {
  expect(listBarTitles('0026-01', '2026-01')[0]).toBe('≤2003: 10 trees');
});

it('draws no growth chart from a single age', () => {
  expect(createGrowthChart(buildGroups('0'))).toBeNull();
});

it('orders ages numerically', () => {
  const ages = createGrowthChart(buildGroups('0', '12', '6'))?.points.map((point) => point.age);
  expect(ages).toEqual(['Planting', '6 months', '1 year']);
});
