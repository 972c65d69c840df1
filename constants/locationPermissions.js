/** What to tell the user for each LocationPermission that prevents a check-in. */
export const LOCATION_PERMISSION_MESSAGES = {
  undetermined:
    'Hopline uses your location to find bars near you and to check you in, only while the app is open.',
  denied: 'Location is off for Hopline. Turn it on to check in.',
  approximate: 'Hopline only has your approximate location. Turn on precise location to check in.',
  servicesOff: 'Location is switched off on this phone. Turn it on to check in.',
};
