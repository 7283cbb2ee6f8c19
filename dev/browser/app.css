html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#app {
  display: flex;
  flex-direction: column;
}

/*
 * native-stack hides a covered screen with `display: none`. FlashList would
 * then measure rows of height 0 and render all of them.
 */
#app [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
