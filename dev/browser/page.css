/* main.js sets the color variables from the app's palette. */
* {
  box-sizing: border-box;
}

/* Narrow window: the app, then the folded panel as a bar below it. */
body {
  display: grid;
  grid-template: 1fr auto / 100%;
  min-height: 100dvh;
  margin: 0;
  background: var(--backdrop);
}

#app {
  display: flex;
  min-height: min(640px, 100dvh);
  contain: strict;
  background: var(--page);
}

#app.fullscreen {
  height: 100dvh;
}

html,
#app * {
  scrollbar-width: none;
}

/* Wide window: a phone-sized frame with the panel beside it. */
@media (min-width: 900px) {
  body {
    grid-template: auto / 390px 380px;
    align-items: center;
    justify-content: center;
    column-gap: 56px;
    padding: 24px;
  }

  /* react-native-web renders a Modal in a div that it appends to the body. */
  #app,
  #app.fullscreen,
  body > div:has([aria-modal]) {
    grid-area: 1 / 1;
    height: clamp(640px, 100dvh - 48px, 844px);
    contain: strict;
    border-radius: 28px;
    box-shadow: 0 0 0 8px var(--raised), 0 0 0 9px var(--border);
  }
}
