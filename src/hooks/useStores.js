import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const StoresContext = createContext(null);
export const WorkspaceContext = createContext(null);

export const useStores = () => useContext(StoresContext);

/** The signed-in account's data and actions. */
export const useWorkspace = () => useContext(WorkspaceContext);

export const useSetting = name =>
  useStore(useStores().settings, settings => settings[name]);

export const useIsOnline = () =>
  useStore(useStores().conditions, ({ isOnline }) => isOnline);
