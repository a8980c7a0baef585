/* heroui moves the thumb with a logical offset that its web animation does not apply. */
.switch__thumb {
  left: 2px !important;
  transition: left 150ms;
}
[aria-checked='true'] .switch__thumb {
  left: 18px !important;
}

body {
  background: var(--background);
  /* React Native Web's own stack, which inputs would otherwise miss. */
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
}

:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: -2px;
}
