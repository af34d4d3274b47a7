import { PRIORITY_LABELS } from './labels.js';
import { sum } from './sum.js';

const PRIORITIES = Object.keys(PRIORITY_LABELS);

export const PRIORITY_TONES = {
  high: 'danger',
  medium: 'caution',
  low: 'neutral',
};

export const byPriority = items =>
  PRIORITIES.flatMap(priority =>
    items.filter(item => item.priority === priority),
  );

export const budgetedItems = ({ renovationItems, budgetItems }) =>
  renovationItems.filter(({ id }) => budgetItems.includes(id));

export const totalCost = items => ({
  lowCost: sum(items.map(item => item.lowCost)),
  highCost: sum(items.map(item => item.highCost)),
});

export const formatCostRange = ({ lowCost, highCost }, display) =>
  lowCost === highCost
    ? display.money(lowCost)
    : `${display.money(lowCost)} – ${display.money(highCost)}`;
