/* main.js sets the color variables from the app's palette. */
* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--backdrop);
}

/* Narrow window: the app, then the folded panel as a bar below it. */
#app {
  --bar-height: 53px;
  display: flex;
  height: calc(100dvh - var(--bar-height));
  min-height: min(640px, 100dvh);
  overflow: clip;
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
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 56px;
    min-height: 100dvh;
    padding: 24px;
  }

  #app,
  #app.fullscreen {
    width: 390px;
    height: clamp(640px, 100dvh - 48px, 844px);
    border-radius: 28px;
    box-shadow: 0 0 0 8px var(--raised), 0 0 0 9px var(--border);
  }
}
