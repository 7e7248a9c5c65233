let launchUrl: string | null = window.location.href;

/** React Navigation starts from the address bar, which the sign-in screens have since rewritten. */
export function launchLinkOptions(isSignedIn: boolean) {
  if (isSignedIn && launchUrl) window.history.replaceState(null, '', launchUrl);
  if (isSignedIn) launchUrl = null;
  return {};
}
