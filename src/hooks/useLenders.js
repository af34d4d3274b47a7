import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { useWorkspace } from './useStores';

const byName = lenders =>
  Object.values(lenders).sort((a, b) => a.name.localeCompare(b.name));

export const useLenders = () =>
  useStore(useWorkspace().lenders, useShallow(byName));
