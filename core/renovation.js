import { PRIORITY_LABELS } from './labels.js';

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
  lowCost: items.reduce((sum, item) => sum + item.lowCost, 0),
  highCost: items.reduce((sum, item) => sum + item.highCost, 0),
});

export const formatCostRange = ({ lowCost, highCost }, display) =>
  lowCost === highCost
    ? display.money(lowCost)
    : `${display.money(lowCost)} – ${display.money(highCost)}`;
