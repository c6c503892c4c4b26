export function elementById(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) {
    throw new Error(`index.html has no #${id}`);
  }
  return element;
}

const LONG_PRESS = 300;

/** Makes the frame behave as a phone's window does. */
export function actAsPhone(screen: HTMLElement, panel: HTMLElement): void {
  // react-native-web takes the window's size from here.
  Object.defineProperties(window.visualViewport, {
    width: {get: () => screen.clientWidth},
    height: {get: () => screen.clientHeight},
  });

  // A browser would scroll the list under a row that a long press has lifted.
  let heldSince = Infinity;
  screen.addEventListener(
    'touchstart',
    event => (heldSince = event.timeStamp),
    {passive: true},
  );
  screen.addEventListener(
    'touchmove',
    event => {
      if (event.timeStamp - heldSince < LONG_PRESS) {
        heldSince = Infinity;
      } else if (event.cancelable) {
        event.preventDefault();
      }
    },
    {passive: false},
  );

  // An open sheet traps the focus, but the panel is not part of the phone.
  window.addEventListener(
    'focus',
    event =>
      event.target instanceof Node &&
      panel.contains(event.target) &&
      event.stopPropagation(),
    true,
  );
}
