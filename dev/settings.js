const SETTINGS_KEY = 'dev.settings';

/**
 * What the dev panel or a browser test has set. It outlives a reload, which stands for a restart.
 * @returns {{ apiUrl?: string, isPanelHidden?: boolean, fontScale?: number, device?: object,
 *   location?: object }}
 */
export function loadSettings() {
  return JSON.parse(localStorage.getItem(SETTINGS_KEY) ?? '{}');
}

export function saveSettings(changes) {
  localStorage.setItem(SETTINGS_KEY, JSON.stringify({ ...loadSettings(), ...changes }));
}
