export { default as ChangeChip, TREND_ICONS } from './ChangeChip';
export { default as FigureRow } from './FigureRow';
export { default as FindingChip } from './FindingChip';
export { default as Headline } from './Headline';
export { default as NotAvailable } from './NotAvailable';
export { default as SourceNote } from './SourceNote';
export { default as StatTiles } from './StatTiles';
export { default as TabPage } from './TabPage';
