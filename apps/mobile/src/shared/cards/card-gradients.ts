import type { Account } from '@/shared/accounts';
import { brandColors } from '@/shared/theme';

type Gradient = readonly [string, string];

const BRAND_GRADIENT: Gradient = [brandColors.gradientStart, brandColors.gradientEnd];

/** A card has the colours of its account's kind in both themes. White text has a contrast of 4.5 on each stop. */
export const CARD_GRADIENTS: Record<Account['kind'], Gradient> = {
  main: BRAND_GRADIENT,
  salary: BRAND_GRADIENT,
  personal: ['#35609f', '#14264a'],
  goal: ['#b8531b', '#63200f'],
  family: ['#8c4176', '#3a1636'],
};

export const FROZEN_GRADIENT: Gradient = ['#55768f', '#2e4559'];

export const GRADIENT_DIRECTION = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };
