/** Returns what to tell the user when `permission` prevents `purpose`, such as "check in". */
export function getLocationPermissionMessage(permission, purpose) {
  return {
    undetermined:
      'Hopline uses your location to find bars near you and to check you in, only while the app is open.',
    denied: `Location is off for Hopline. Turn it on to ${purpose}.`,
    approximate: `Hopline only has your approximate location. Turn on precise location to ${purpose}.`,
    servicesOff: `Location is switched off on this phone. Turn it on to ${purpose}.`,
  }[permission];
}
