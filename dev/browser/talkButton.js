const TALK_BUTTON_SELECTOR = '[aria-label="Hold to talk"]';

/** Returns the app's talk button if it is visible and enabled. */
export const findTalkButton = () =>
  [...document.querySelectorAll(TALK_BUTTON_SELECTOR)].find(
    button => button.checkVisibility() && button.ariaDisabled !== 'true',
  );

// The gesture handler treats the Space key as a touch.
const dispatchSpaceKey = (button, type) =>
  button.dispatchEvent(new KeyboardEvent(type, { key: ' ', bubbles: true }));

export const pressTalkButton = button => dispatchSpaceKey(button, 'keydown');

export const releaseTalkButton = button => dispatchSpaceKey(button, 'keyup');

/** Removes the keyboard side effects that a browser has and a phone has not. */
export const isolateKeyboardEvents = panelElement => {
  const handleKey = event => {
    if (event.target.matches(TALK_BUTTON_SELECTOR)) {
      // The resulting click would be taken for a screen reader's tap.
      if (event.key === ' ' || event.key === 'Enter') {
        event.preventDefault();
      }
    } else if (event.type === 'keyup' && panelElement.contains(event.target)) {
      // The gesture handler ends a hold on a keyup anywhere in the document.
      event.stopPropagation();
    }
  };
  window.addEventListener('keydown', handleKey, { capture: true });
  window.addEventListener('keyup', handleKey, { capture: true });
};
