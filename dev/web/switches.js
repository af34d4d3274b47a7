// The panel and the app are two documents, which share these through localStorage.

export const isSwitchedOn = name =>
  localStorage.getItem(`switch:${name}`) === 'true';

export const setSwitch = (name, isOn) =>
  localStorage.setItem(`switch:${name}`, isOn);
